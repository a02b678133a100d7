import type { ReactElement } from 'react';
import { acceptQuote } from '../../../state/actions/quotes/acceptQuote';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { useSavedQuote } from '../../../state/hooks/useQuotes';
import { useClock } from '../../../state/hooks/useServices';
import { isExpired } from '../../../utils/dates/calendarDate';
import { formatCalendarDate } from '../../../utils/dates/formatDate';
import { joinDetails } from '../../../utils/format/formatList';
import type { QuoteVersion } from '../../../utils/model/quoteVersion';
import {
  acceptanceDraftSchema,
  createAcceptanceDraft,
  type AcceptanceDetails,
} from '../../../utils/quotes/acceptanceDraft';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { useDraftForm } from '../../forms/useDraftForm';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { OptionField } from './OptionField';
import { SignatureField } from './SignatureField';

type Props = { quote: QuoteVersion; signatureNotice: string };

function AcceptQuoteForm({ quote, signatureNotice }: Props): ReactElement {
  const { snapshot, projectId, validUntil } = quote;
  const navigation = useStackNavigation();
  const now = useClock().getCurrentTime();
  const runAcceptQuote = useAction(acceptQuote);
  const form = useDraftForm(acceptanceDraftSchema, createAcceptanceDraft(snapshot));

  async function saveAcceptance(details: AcceptanceDetails): Promise<void> {
    const acceptance = await runAcceptQuote(quote, details);
    navigation.replace('SavedQuote', {
      projectId,
      quoteVersionId: quote.id,
      acceptanceId: acceptance.id,
    });
  }

  const footer = (
    <Button
      label="Accept quote"
      isBusy={form.methods.formState.isSubmitting}
      onPress={() => form.submitDraft(saveAcceptance)}
    />
  );

  return (
    <FormScreen form={form} footer={footer}>
      <ScreenHeader
        title="Accept and sign"
        subtitle={joinDetails([formatQuoteIdentity(quote), snapshot.business.name])}
      />
      {isExpired(validUntil, now) && (
        <Notice
          tone="warning"
          message={`This quote was valid until ${formatCalendarDate(validUntil)}.`}
        />
      )}
      <OptionField snapshot={snapshot} />
      {Object.entries({ Warranty: snapshot.pricing.warrantyText, Terms: snapshot.termsText })
        .filter(([, text]) => text !== '')
        .map(([title, text]) => (
          <Card key={title} title={title}>
            <Text>{text}</Text>
          </Card>
        ))}
      <TextField name="signerName" label="Your name" autoCapitalize="words" autoCorrect={false} />
      {signatureNotice !== '' && <Text variant="bodyStrong">{signatureNotice}</Text>}
      <SignatureField />
    </FormScreen>
  );
}

export function AcceptQuoteScreen({ route }: ScreenProps<'AcceptQuote'>): ReactElement {
  const quoteQuery = useSavedQuote(route.params.projectId, route.params.quoteVersionId);
  return (
    <QueryView query={useBusiness()}>
      {({ signatureNotice }) => (
        <QueryView query={quoteQuery}>
          {({ quote }) => <AcceptQuoteForm quote={quote} signatureNotice={signatureNotice} />}
        </QueryView>
      )}
    </QueryView>
  );
}
