import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import {
  editPanels,
  undoPanelEdit,
  type UndoRecord,
} from '../../../state/actions/panels/editPanels';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import type { Panel } from '../../../utils/model/panel';
import type { BulkEdit } from '../../../utils/panels/bulkEdit';
import { useDialogs } from '../../dialogs/useDialogs';
import { Notice } from '../../ui/Notice';

export type ApplyBulkEdit = (panels: Panel[], edit: BulkEdit) => Promise<void>;

type AppliedEdit = { undoRecord: UndoRecord; skippedCount: number };

function describeEdit({ undoRecord, skippedCount }: AppliedEdit): string {
  const summary = `Changed ${formatCount(undoRecord.size, 'panel')}.`;
  if (skippedCount === 0) return summary;
  return `${summary} Skipped ${formatCount(skippedCount, 'trapezoid or custom panel')}.`;
}

/** Applies bulk edits, and offers Undo for the last one while the screen stays focused. */
export function useBulkEdit(projectId: string): {
  applyEdit: ApplyBulkEdit;
  undoNotice: ReactElement | null;
} {
  const runEditPanels = useAction(editPanels);
  const runUndoPanelEdit = useAction(undoPanelEdit);
  const { reportFailure } = useDialogs();
  const [lastEdit, setLastEdit] = useState<AppliedEdit | null>(null);
  useFocusEffect(useCallback(() => () => setLastEdit(null), []));

  async function applyEdit(panels: Panel[], edit: BulkEdit): Promise<void> {
    const panelIds = panels.map(({ id }) => id);
    const undoRecord = await runEditPanels(projectId, panelIds, edit);
    setLastEdit({ undoRecord, skippedCount: panels.length - undoRecord.size });
  }

  async function undoEdit(undoRecord: UndoRecord): Promise<void> {
    if (await reportFailure(runUndoPanelEdit(projectId, undoRecord))) setLastEdit(null);
  }

  const undoNotice = lastEdit && (
    <Notice
      tone={lastEdit.skippedCount === 0 ? 'success' : 'warning'}
      message={describeEdit(lastEdit)}
      action={{ label: 'Undo', onPress: () => undoEdit(lastEdit.undoRecord) }}
      onDismiss={() => setLastEdit(null)}
    />
  );
  return { applyEdit, undoNotice };
}
