import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import type { SavedQuote } from '../../../state/hooks/useQuotes';
import { formatTimestamp } from '../../../utils/dates/formatDate';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';

export function AcceptanceLinks({ quote, acceptances }: SavedQuote): ReactElement {
  const navigation = useStackNavigation();
  return (
    <>
      {acceptances.map(({ id, signerName, signedAt }) => (
        <ListRow
          key={id}
          icon={Signature}
          title={`Signed by ${signerName}`}
          detail={formatTimestamp(signedAt)}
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
