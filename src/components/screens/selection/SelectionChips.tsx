import type { ReactElement } from 'react';
import { PANEL_TYPE_LABELS } from '../../../utils/format/labels';
import type { Panel } from '../../../utils/model/panel';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { listChoices } from '../../ui/choices';
import type { PanelSelection } from './usePanelSelection';

export function SelectionChips({
  panels,
  selection,
}: {
  panels: Panel[];
  selection: PanelSelection;
}): ReactElement {
  const typeGroups = listChoices(PANEL_TYPE_LABELS).map(({ value, label }) => ({
    label,
    panels: panels.filter((panel) => panel.panelType === value),
  }));
  const groups = [{ label: 'All', panels }, ...typeGroups].filter(
    (group) => group.panels.length > 0,
  );
  return (
    <ChipRow label="Select by panel type" isScrollable>
      {groups.map((group) => (
        <Chip
          key={group.label}
          role="checkbox"
          label={group.label}
          isSelected={selection.hasAll(group.panels)}
          onPress={() => selection.togglePanels(group.panels)}
        />
      ))}
    </ChipRow>
  );
}
