import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import type { Panel } from '../../../utils/model/panel';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

type Props = {
  panels: Panel[];
  panelId: string;
  onOpen: (panel: Panel) => void;
  onDuplicate: () => void;
};

export function PanelStepper({ panels, panelId, onOpen, onDuplicate }: Props): ReactElement {
  const index = panels.findIndex(({ id }) => id === panelId);
  const previousPanel = panels[index - 1];
  const nextPanel = panels[index + 1];
  return (
    <Row canWrap isSpread style={{ marginVertical: -SPACING.sm, marginLeft: -SPACING.md }}>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label="Previous panel"
          isDisabled={!previousPanel}
          onPress={() => previousPanel && onOpen(previousPanel)}
        />
        <Text variant="caption">{`${index + 1} of ${panels.length}`}</Text>
        <IconButton
          icon={ChevronRight}
          label="Next panel"
          isDisabled={!nextPanel}
          onPress={() => nextPanel && onOpen(nextPanel)}
        />
      </Row>
      <Button label="Duplicate" icon={Copy} variant="text" isCompact onPress={onDuplicate} />
    </Row>
  );
}
