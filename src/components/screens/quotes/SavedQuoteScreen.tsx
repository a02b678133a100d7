import type { ReactElement } from 'react';
import { deliverQuote } from '../../../state/actions/quotes/deliverQuote';
import { useAction } from '../../../state/hooks/useAction';
import { useSavedQuote, type SavedQuote } from '../../../state/hooks/useQuotes';
import { joinDetails } from '../../../utils/format/formatList';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AcceptanceLinks } from './AcceptanceLinks';
import { DeliveryButtons } from './DeliveryButtons';
import { PdfView } from './PdfView';
import { QuoteBadges } from './QuoteBadges';
import { QuoteStatusButton } from './QuoteStatusButton';

function QuoteFooter({ quote, acceptances }: SavedQuote): ReactElement {
  const navigation = useStackNavigation();
  const runDeliverQuote = useAction(deliverQuote);
  const currentAcceptances = acceptances.filter(
    ({ optionIndex }) => optionIndex === quote.acceptedOptionIndex,
  );
  return (
    <>
      <Row canWrap isSpread>
        <QuoteBadges quote={quote} />
        <QuoteStatusButton quote={quote} acceptances={acceptances} />
      </Row>
      <AcceptanceLinks quote={quote} acceptances={currentAcceptances} />
      <DeliveryButtons onDeliver={(method) => runDeliverQuote(method, quote)}>
        {currentAcceptances.length === 0 && (
          <Button
            label="Accept and sign"
            onPress={() =>
              navigation.navigate('AcceptQuote', {
                projectId: quote.projectId,
                quoteVersionId: quote.id,
              })
            }
          />
        )}
      </DeliveryButtons>
    </>
  );
}

function SavedQuoteView({
  quote,
  acceptances,
  acceptanceId,
}: SavedQuote & { acceptanceId?: string }): ReactElement {
  const runDeliverQuote = useAction(deliverQuote);
  const acceptance = acceptances.find(({ id }) => id === acceptanceId);
  const footer = acceptance ? (
    <DeliveryButtons
      shareVariant="primary"
      onDeliver={(method) => runDeliverQuote(method, quote, acceptance)}
    />
  ) : (
    <QuoteFooter quote={quote} acceptances={acceptances} />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader
        title={`${acceptance ? 'Signed' : 'Quote'} ${formatQuoteIdentity(quote)}`}
        subtitle={joinDetails(['Saved', quote.snapshot.project.customerName])}
      />
      <PdfView path={(acceptance ?? quote).pdfPath} isStored />
    </Screen>
  );
}

export function SavedQuoteScreen({ route }: ScreenProps<'SavedQuote'>): ReactElement {
  const { projectId, quoteVersionId, acceptanceId } = route.params;
  return (
    <QueryView query={useSavedQuote(projectId, quoteVersionId)}>
      {(savedQuote) => <SavedQuoteView {...savedQuote} acceptanceId={acceptanceId} />}
    </QueryView>
  );
}
