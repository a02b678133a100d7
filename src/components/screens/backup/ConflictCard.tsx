import type { ReactElement } from 'react';
import type { MergeSide, ProjectConflict } from '../../../utils/backup/listProjectConflicts';
import { formatTimestamp } from '../../../utils/dates/formatDate';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { RadioCard } from '../../ui/RadioCard';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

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
  const { updatedAt, panelCount, photoCount } = conflict[side];
  const isNewer =
    side === conflict.newerSide && conflict.local.updatedAt !== conflict.backup.updatedAt;
  const editText = `Edited ${formatTimestamp(updatedAt)}`;
  const countText = joinDetails([
    formatCount(panelCount, 'panel'),
    formatCount(photoCount, 'photo'),
  ]);

  return (
    <RadioCard
      label={joinDetails([SIDE_LABELS[side], isNewer && 'Newer', editText, countText])}
      isSelected={side === chosenSide}
      onPress={() => onChoose(side)}
    >
      <Row canWrap>
        <Text variant="bodyStrong">{SIDE_LABELS[side]}</Text>
        {isNewer && <Badge label="Newer" tone="success" />}
      </Row>
      <Text variant="caption">{editText}</Text>
      <Text variant="caption">{countText}</Text>
    </RadioCard>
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
