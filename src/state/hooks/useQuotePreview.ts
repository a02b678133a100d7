import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { CalendarDate } from '../../utils/dates/calendarDate';
import {
  loadQuoteContent,
  type LoadedQuoteContent,
  type PhotoProgress,
} from '../actions/quotes/loadQuoteContent';
import { prepareQuote, type PreparedQuote } from '../actions/quotes/prepareQuote';
import { deleteTemporaryPath } from '../files/temporaryFiles';
import { useDependencies } from './DependenciesContext';

export type QuotePreview =
  | { status: 'pending'; progress: PhotoProgress | null }
  | { status: 'ready'; preparedQuote: PreparedQuote; missingPhotoCount: number }
  | { status: 'failed'; error: unknown };

/** Renders the project's next quote. A new `validUntil` renders again without reloading photos. */
export function useQuotePreview(projectId: string, validUntil: CalendarDate): QuotePreview {
  const dependencies = useDependencies();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const [content, setContent] = useState<LoadedQuoteContent | null>(null);
  const [preparedQuote, setPreparedQuote] = useState<PreparedQuote | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useFocusEffect(
    useCallback(() => {
      setContent(null);
      loadQuoteContent(dependencies, projectId, setProgress).then(setContent, (error: unknown) =>
        setFailure({ error }),
      );
    }, [dependencies, projectId]),
  );

  useEffect(() => {
    if (!content) return undefined;
    let isCurrent = true;
    const preparation = prepareQuote(dependencies, content, validUntil);
    preparation.then(
      (quote) => isCurrent && setPreparedQuote(quote),
      (error: unknown) => isCurrent && setFailure({ error }),
    );
    return () => {
      isCurrent = false;
      setPreparedQuote(null);
      preparation.then(
        (quote) => deleteTemporaryPath(dependencies, quote.temporaryPdfPath),
        () => undefined,
      );
    };
  }, [dependencies, content, validUntil]);

  if (failure) return { status: 'failed', ...failure };
  if (!content || !preparedQuote) return { status: 'pending', progress: content ? null : progress };
  return { status: 'ready', preparedQuote, missingPhotoCount: content.missingPhotoCount };
}
