import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import type { SavedQuote } from '../../../state/hooks/useQuotes';
import { useLocale } from '../../../state/hooks/useServices';
import { formatTimestamp } from '../../../utils/dates/formatDate';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import { getQuotedOption } from '../../../utils/quotes/getQuotedOption';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';

export function AcceptanceLinks({ quote, acceptances }: SavedQuote): ReactElement {
  const locale = useLocale();
  const navigation = useStackNavigation();
  return (
    <>
      {acceptances.map(({ id, signerName, signedAt, optionIndex }) => (
        <ListRow
          key={id}
          icon={Signature}
          title={`Signed by ${signerName}`}
          detail={joinDetails([
            formatMoney(
              getQuotedOption(quote.snapshot, optionIndex).totals.total,
              quote.currency,
              locale,
            ),
            formatTimestamp(signedAt),
          ])}
          onPress={() =>
            navigation.push('SavedQuote', {
              projectId: quote.projectId,
              quoteVersionId: quote.id,
              acceptanceId: id,
            })
          }
        />
      ))}
    </>
  );
}
