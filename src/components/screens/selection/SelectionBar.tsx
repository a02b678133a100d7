import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBackButtonPress } from '../../../state/hooks/useBackButtonPress';
import type { Job } from '../../../utils/model/job';
import { Button } from '../../ui/Button';
import { FillRow } from '../../ui/FillRow';
import { Text } from '../../ui/Text';
import type { ApplyBulkEdit } from './useBulkEdit';
import type { PanelSelection } from './usePanelSelection';
import { useSelectionActions } from './useSelectionActions';

const BUTTONS_PER_ROW = 4;

type Props = { job: Job; selection: PanelSelection; applyEdit: ApplyBulkEdit };

export function SelectionBar({ job, selection, applyEdit }: Props): ReactElement {
  const panels = job.panels.filter(({ id }) => selection.selectedIds?.has(id));
  const actions = useSelectionActions(job, panels, applyEdit);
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
      <FillRow>{buttons.slice(0, BUTTONS_PER_ROW)}</FillRow>
      <FillRow>{buttons.slice(BUTTONS_PER_ROW)}</FillRow>
    </>
  );
}
