import type { Acceptance } from '../../../utils/model/acceptance';
import type { QuoteVersion } from '../../../utils/model/quoteVersion';
import type { Executor } from '../createDatabase';
import { selectRows } from '../rows';
import { tables } from '../tables';

export const NEWEST_VERSION_FIRST = 'ORDER BY version DESC, createdAt DESC';

export function listQuoteVersions(executor: Executor, projectId: string): Promise<QuoteVersion[]> {
  const sql = `SELECT * FROM quoteVersions WHERE projectId = ? ${NEWEST_VERSION_FIRST}`;
  return selectRows(executor, tables.quoteVersions, sql, [projectId]);
}

/** Newest first. */
export function listProjectAcceptances(
  executor: Executor,
  projectId: string,
): Promise<Acceptance[]> {
  const sql = `
    SELECT acceptances.* FROM quoteVersions
    JOIN acceptances ON acceptances.quoteVersionId = quoteVersions.id
    WHERE quoteVersions.projectId = ?
    ORDER BY signedAt DESC`;
  return selectRows(executor, tables.acceptances, sql, [projectId]);
}
