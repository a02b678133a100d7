import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import {
  editPanels,
  undoPanelEdit,
  type UndoRecord,
} from '../../../state/actions/panels/editPanels';
import { movePanels } from '../../../state/actions/panels/movePanels';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import type { Panel } from '../../../utils/model/panel';
import type { Section } from '../../../utils/model/section';
import type { BulkEdit } from '../../../utils/panels/bulkEdit';
import { useDialogs } from '../../dialogs/useDialogs';
import { Notice } from '../../ui/Notice';

export type BulkEditor = {
  applyEdit: (panels: Panel[], edit: BulkEdit) => Promise<void>;
  applyMove: (panels: Panel[], section: Section) => Promise<void>;
  clearUndo: () => void;
  undoNotice: ReactElement | null;
};

type AppliedChange = { undoRecord: UndoRecord; summary: string; skippedCount: number };

function describeChange({ summary, skippedCount }: AppliedChange): string {
  if (skippedCount === 0) return summary;
  return `${summary} Skipped ${formatCount(skippedCount, 'trapezoid or custom panel')}.`;
}

/** Applies bulk changes, and offers Undo for the last one while the screen stays focused. */
export function useBulkEdit(projectId: string): BulkEditor {
  const runEditPanels = useAction(editPanels);
  const runMovePanels = useAction(movePanels);
  const runUndoPanelEdit = useAction(undoPanelEdit);
  const { reportFailure } = useDialogs();
  const [lastChange, setLastChange] = useState<AppliedChange | null>(null);
  const clearUndo = useCallback(() => setLastChange(null), []);
  useFocusEffect(useCallback(() => clearUndo, [clearUndo]));

  async function applyEdit(panels: Panel[], edit: BulkEdit): Promise<void> {
    const panelIds = panels.map(({ id }) => id);
    const undoRecord = await runEditPanels(projectId, panelIds, edit);
    const summary = `Changed ${formatCount(undoRecord.size, 'panel')}.`;
    setLastChange({ undoRecord, summary, skippedCount: panels.length - undoRecord.size });
  }

  async function applyMove(panels: Panel[], section: Section): Promise<void> {
    const panelIds = panels.map(({ id }) => id);
    const undoRecord = await runMovePanels(projectId, panelIds, section.id);
    setLastChange({ undoRecord, summary: `Moved to ${section.name}.`, skippedCount: 0 });
  }

  async function undoChange({ undoRecord }: AppliedChange): Promise<void> {
    if (
      await reportFailure(runUndoPanelEdit(projectId, undoRecord), 'This can no longer be undone.')
    )
      clearUndo();
  }

  const undoNotice = lastChange && (
    <Notice
      tone={lastChange.skippedCount === 0 ? 'success' : 'warning'}
      message={describeChange(lastChange)}
      action={{ label: 'Undo', onPress: () => undoChange(lastChange) }}
      onDismiss={clearUndo}
    />
  );
  return { applyEdit, applyMove, clearUndo, undoNotice };
}
