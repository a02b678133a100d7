import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBackButtonPress } from '../../../state/hooks/useBackButtonPress';
import { splitIntoChunks } from '../../../utils/collections/splitIntoChunks';
import type { Job } from '../../../utils/model/job';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { FillRow } from '../../ui/FillRow';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { BulkEditor } from './useBulkEdit';
import type { PanelSelection } from './usePanelSelection';
import { useSelectionActions } from './useSelectionActions';

const BUTTONS_PER_ROW = 4;

type Props = { job: Job; selection: PanelSelection; bulkEditor: BulkEditor };

export function SelectionBar({ job, selection, bulkEditor }: Props): ReactElement {
  // With large text the rows would wrap and leave no room for the panels.
  const hasLargeText = useHasLargeText();
  const panels = job.panels.filter(({ id }) => selection.selectedIds?.has(id));
  const actions = useSelectionActions(job, panels, bulkEditor);
  useBackButtonPress(selection.stopSelecting, useIsFocused());
  const buttons = actions.map(({ label, onSelect }) => (
    <Button
      key={label}
      label={label}
      variant="tonal"
      isCompact
      isDisabled={panels.length === 0}
      onPress={onSelect}
    />
  ));
  return (
    <>
      <Text aria-live="polite" variant="captionStrong">
        {panels.length === 0 ? 'Tap panels to select them' : `${panels.length} selected`}
      </Text>
      {hasLargeText ? (
        <ChipRow label="Edit the selected panels" isScrollable>
          {buttons}
        </ChipRow>
      ) : (
        splitIntoChunks(buttons, BUTTONS_PER_ROW).map((rowButtons, index) => (
          <FillRow key={index}>{rowButtons}</FillRow>
        ))
      )}
    </>
  );
}
