import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { memoizeByValue } from '../../ui/memoizeByValue';
import { Text } from '../../ui/Text';
import { PanelMap } from '../panelMap/PanelMap';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

type Props = SectionHeaderProps & { onPanelPress: (panelId: string) => void };

export const SectionCard = memoizeByValue(function SectionCard({
  onPanelPress,
  ...headerProps
}: Props): ReactElement {
  const { section, panels, selectedIds } = headerProps;
  return (
    <Card>
      <SectionHeader {...headerProps} />
      {panels.length === 0 ? (
        <Text variant="caption">Tap + to add the first panel.</Text>
      ) : (
        <PanelMap
          key={section.id}
          panels={panels}
          selectedIds={selectedIds}
          onPanelPress={onPanelPress}
        />
      )}
    </Card>
  );
});
