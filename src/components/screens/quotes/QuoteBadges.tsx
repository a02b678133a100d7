import type { ReactElement } from 'react';
import { useClock } from '../../../state/hooks/useServices';
import { isExpired } from '../../../utils/dates/calendarDate';
import { QUOTE_STATUS_LABELS } from '../../../utils/format/labels';
import type { QuoteStatus, QuoteVersion } from '../../../utils/model/quoteVersion';
import type { Tone } from '../../theme/colors';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';

const STATUS_TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'success',
  declined: 'error',
};

export function QuoteBadges({ quote }: { quote: QuoteVersion }): ReactElement {
  const now = useClock().getCurrentTime();
  const isOpen = quote.status === 'draft' || quote.status === 'sent';
  return (
    <Row>
      <Badge label={QUOTE_STATUS_LABELS[quote.status]} tone={STATUS_TONES[quote.status]} />
      {isOpen && isExpired(quote.validUntil, now) && <Badge label="Expired" tone="warning" />}
    </Row>
  );
}
