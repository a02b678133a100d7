import type { ReactElement } from 'react';
import { deliverQuote } from '../../../state/actions/quotes/deliverQuote';
import { useAction } from '../../../state/hooks/useAction';
import type { SavedQuote } from '../../../state/hooks/useQuotes';
import { useLocale } from '../../../state/hooks/useServices';
import { formatCalendarDate } from '../../../utils/dates/formatDate';
import { formatMoney } from '../../../utils/format/formatMoney';
import { getQuotedOption } from '../../../utils/quotes/getQuotedOption';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { AcceptanceLinks } from './AcceptanceLinks';
import { DeliveryButtons } from './DeliveryButtons';
import { QuoteBadges } from './QuoteBadges';
import { QuoteStatusButton } from './QuoteStatusButton';

export function QuoteVersionCard({ quote, acceptances }: SavedQuote): ReactElement {
  const locale = useLocale();
  const navigation = useStackNavigation();
  const runDeliverQuote = useAction(deliverQuote);
  const { options, issuedOn } = quote.snapshot;
  const optionIndex = quote.acceptedOptionIndex ?? 0;

  return (
    <Card>
      <ListRow
        title={formatQuoteIdentity(quote)}
        detail={formatCalendarDate(issuedOn)}
        value={formatMoney(quote.total, quote.currency, locale)}
        onPress={() =>
          navigation.navigate('SavedQuote', {
            projectId: quote.projectId,
            quoteVersionId: quote.id,
          })
        }
      />
      {options.length > 1 && (
        <Text variant="caption">{`Option ${optionIndex + 1} of ${options.length}: ${getQuotedOption(quote.snapshot, optionIndex).name}`}</Text>
      )}
      <Row canWrap isSpread>
        <QuoteBadges quote={quote} />
        <Text variant="caption">{`Valid until ${formatCalendarDate(quote.validUntil)}`}</Text>
      </Row>
      <AcceptanceLinks quote={quote} acceptances={acceptances} />
      <DeliveryButtons isCompact onDeliver={(method) => runDeliverQuote(method, quote)}>
        <QuoteStatusButton quote={quote} acceptances={acceptances} />
      </DeliveryButtons>
    </Card>
  );
}
