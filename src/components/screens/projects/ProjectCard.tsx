import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { formatRelativeDate } from '../../../utils/dates/formatDate';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import { ENCLOSURE_TYPE_LABELS, PROJECT_STATUS_LABELS } from '../../../utils/format/labels';
import type { ProjectStatus } from '../../../utils/model/project';
import type { ProjectSummary } from '../../../utils/projects/projectSummary';
import type { Tone } from '../../theme/colors';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  quoted: 'primary',
  won: 'success',
  lost: 'error',
  done: 'neutral',
};

type Props = { project: ProjectSummary; now: Date; onPress: () => void };

export function ProjectCard({ project, now, onPress }: Props): ReactElement {
  const locale = useLocale();
  const [latestTotal, acceptedTotal] = [project.latestQuote, project.acceptedQuote].map(
    (quote) => quote && formatMoney(quote.total, quote.currency, locale),
  );
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Column>
          <Row canWrap isSpread gap="xs">
            <Text variant="heading" numberOfLines={2}>
              {project.customerName}
            </Text>
            {latestTotal && <Text variant="heading">{latestTotal}</Text>}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails([project.siteAddress, ENCLOSURE_TYPE_LABELS[project.enclosureType]])}
          </Text>
          {acceptedTotal && acceptedTotal !== latestTotal && (
            <Text variant="captionStrong" color="success">{`Accepted at ${acceptedTotal}`}</Text>
          )}
        </Column>
        <Row canWrap isSpread>
          <Row>
            <Badge
              label={PROJECT_STATUS_LABELS[project.status]}
              tone={STATUS_TONES[project.status]}
            />
            {project.isSample && <Badge label="Sample" tone="warning" />}
          </Row>
          <Text variant="caption">{`Edited ${formatRelativeDate(new Date(project.updatedAt), now)}`}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}
