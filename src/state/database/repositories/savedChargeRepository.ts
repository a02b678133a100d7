import type { SavedCharge } from '../../../utils/model/charge';
import type { Executor } from '../createDatabase';
import { selectRows } from '../rows';
import { tables } from '../tables';

export function listSavedCharges(executor: Executor): Promise<SavedCharge[]> {
  return selectRows(
    executor,
    tables.savedCharges,
    'SELECT * FROM savedCharges ORDER BY label COLLATE NOCASE',
  );
}
