import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatTimestamp } from '../../../utils/backup/formatSummary';
import type { MergeSide, ProjectConflict } from '../../../utils/backup/listProjectConflicts';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const SIDE_LABELS: Record<MergeSide, string> = { local: 'This phone', backup: 'Backup' };

type Props = {
  conflict: ProjectConflict;
  chosenSide: MergeSide;
  onChoose: (side: MergeSide) => void;
};

function SideOption({
  side,
  conflict,
  chosenSide,
  onChoose,
}: Props & { side: MergeSide }): ReactElement {
  const { colors } = useTheme();
  const { updatedAt, panelCount, photoCount } = conflict[side];
  const isChosen = side === chosenSide;
  const isNewer =
    side === conflict.newerSide && conflict.local.updatedAt !== conflict.backup.updatedAt;
  const editText = `Edited ${formatTimestamp(updatedAt)}`;
  const countText = joinDetails([
    formatCount(panelCount, 'panel'),
    formatCount(photoCount, 'photo'),
  ]);
  const Icon = isChosen ? CircleCheck : Circle;
  const optionColors = isChosen
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={joinDetails([SIDE_LABELS[side], isNewer && 'Newer', editText, countText])}
      aria-checked={isChosen}
      onPress={() => onChoose(side)}
      style={[styles.option, optionColors]}
    >
      <Row gap="md">
        <Icon size={22} color={isChosen ? colors.primary : colors.inputBorder} />
        <Column isFlexible>
          <Row canWrap>
            <Text variant="bodyStrong">{SIDE_LABELS[side]}</Text>
            {isNewer && <Badge label="Newer" tone="success" />}
          </Row>
          <Text variant="caption">{editText}</Text>
          <Text variant="caption">{countText}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}

export function ConflictCard(props: Props): ReactElement {
  const { customerName, siteAddress } = props.conflict.local;
  return (
    <Card title={joinDetails([customerName, siteAddress])}>
      <Column role="radiogroup" aria-label={`Copy of ${customerName} to keep`} gap="sm">
        <SideOption side="local" {...props} />
        <SideOption side="backup" {...props} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
});
