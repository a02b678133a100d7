import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import type { DeliveryMethod } from '../../../state/actions/documents/deliverPdf';
import { deliverQuote } from '../../../state/actions/quotes/deliverQuote';
import type { PhotoProgress } from '../../../state/actions/quotes/loadQuoteContent';
import { saveQuote } from '../../../state/actions/quotes/saveQuote';
import { useAction } from '../../../state/hooks/useAction';
import { useQuotePreview } from '../../../state/hooks/useQuotePreview';
import { useClock } from '../../../state/hooks/useServices';
import { getDefaultValidUntil, toCalendarDate } from '../../../utils/dates/calendarDate';
import { getUserMessage } from '../../../utils/errors/UserFacingError';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { useDialogs } from '../../dialogs/useDialogs';
import { useTask } from '../../dialogs/useTask';
import { useNativeViews } from '../../nativeViews/NativeViewsContext';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { DeliveryButtons } from './DeliveryButtons';
import { PdfView } from './PdfView';

const RENDER_FAILED_MESSAGE = 'Check that the phone has free storage, then go back and try again.';

function formatProgress(progress: PhotoProgress | null): string {
  return progress
    ? `Adding photo ${progress.photoNumber} of ${progress.photoCount}…`
    : 'Creating the PDF…';
}

export function QuotePreviewScreen({
  navigation,
  route,
}: ScreenProps<'QuotePreview'>): ReactElement {
  const { projectId } = route.params;
  const { DatePicker } = useNativeViews();
  const { showMessage } = useDialogs();
  const { isRunning, runTask } = useTask();
  const runSaveQuote = useAction(saveQuote);
  const runDeliverQuote = useAction(deliverQuote);
  const now = useClock().getCurrentTime();
  const [validUntil, setValidUntil] = useState(getDefaultValidUntil(now));
  const preview = useQuotePreview(projectId, validUntil);
  const preparedQuote = preview.status === 'ready' ? preview.preparedQuote : null;

  /** Share and Print also save, so that every quote a customer gets is on record. */
  async function saveVersion(deliveryMethod?: DeliveryMethod): Promise<void> {
    if (!preparedQuote) return;
    const quote = await runSaveQuote(preparedQuote);
    if (navigation.isFocused())
      navigation.replace('SavedQuote', { projectId, quoteVersionId: quote.id });
    if (deliveryMethod) await runDeliverQuote(deliveryMethod, quote);
  }

  if (preview.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={FileX}
          title="The quote could not be created"
          message={getUserMessage(preview.error, RENDER_FAILED_MESSAGE)}
        >
          <Button label="Back to the estimate" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {preview.status === 'ready' && preview.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(preview.missingPhotoCount, 'photo is', 'photos are')} no longer on this phone, and left out.`}
        />
      )}
      {preparedQuote?.snapshot.business.name === '' && (
        <Notice
          tone="primary"
          message="This quote has no business name."
          action={{ label: 'Add it', onPress: () => navigation.navigate('BusinessDetails') }}
        />
      )}
      <Row canWrap isSpread>
        <Text>Valid until</Text>
        <DatePicker
          label="Valid until"
          value={validUntil}
          minimumDate={toCalendarDate(now)}
          onChange={setValidUntil}
          onError={() => showMessage('The calendar did not open', 'Try again in a moment.')}
        />
      </Row>
      <DeliveryButtons isDisabled={!preparedQuote} onDeliver={saveVersion}>
        <Button
          label="Save quote"
          isDisabled={!preparedQuote}
          isBusy={isRunning}
          onPress={() => runTask(saveVersion)}
        />
      </DeliveryButtons>
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader
        title="Quote preview"
        subtitle={joinDetails([
          preparedQuote && formatQuoteIdentity(preparedQuote),
          'Not saved yet',
        ])}
      />
      {preview.status === 'ready' ? (
        <PdfView path={preview.preparedQuote.temporaryPdfPath} isStored={false} />
      ) : (
        <Progress message={formatProgress(preview.progress)} />
      )}
    </Screen>
  );
}
