import { useCallback } from 'react';
import type { Acceptance } from '../../utils/model/acceptance';
import type { Project } from '../../utils/model/project';
import type { QuoteVersion } from '../../utils/model/quoteVersion';
import {
  listProjectAcceptances,
  listQuoteVersions,
} from '../database/repositories/quoteRepository';
import { findRow } from '../database/rows';
import { tables } from '../database/tables';
import { useDatabaseQuery, type Query } from './useDatabaseQuery';

/** `acceptances` is newest first. */
export type SavedQuote = { quote: QuoteVersion; acceptances: Acceptance[] };

export function useQuoteHistory(
  projectId: string,
): Query<{ project: Project; savedQuotes: SavedQuote[] } | null> {
  return useDatabaseQuery(
    useCallback(
      async (executor) => {
        const project = await findRow(executor, tables.projects, projectId);
        const acceptances = await listProjectAcceptances(executor, projectId);
        const savedQuotes = (await listQuoteVersions(executor, projectId)).map((quote) => ({
          quote,
          acceptances: acceptances.filter(({ quoteVersionId }) => quoteVersionId === quote.id),
        }));
        return project && { project, savedQuotes };
      },
      [projectId],
    ),
  );
}

export function useSavedQuote(projectId: string, quoteVersionId: string): Query<SavedQuote | null> {
  const { data, ...query } = useQuoteHistory(projectId);
  return {
    ...query,
    data: data && (data.savedQuotes.find(({ quote }) => quote.id === quoteVersionId) ?? null),
  };
}
