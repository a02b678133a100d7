import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { markQuote, type QuoteMark } from '../../../state/actions/quotes/markQuote';
import { useAction } from '../../../state/hooks/useAction';
import type { SavedQuote } from '../../../state/hooks/useQuotes';
import { useLocale } from '../../../state/hooks/useServices';
import { formatMoney } from '../../../utils/format/formatMoney';
import { QUOTE_STATUS_LABELS } from '../../../utils/format/labels';
import type { QuoteStatus } from '../../../utils/model/quoteVersion';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { useDialogs } from '../../dialogs/useDialogs';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';

const STATUS_CHOICES = listChoices(QUOTE_STATUS_LABELS);

export function QuoteStatusButton({ quote, acceptances }: SavedQuote): ReactElement {
  const locale = useLocale();
  const { showMenu, confirmAction, reportFailure } = useDialogs();
  const runMarkQuote = useAction(markQuote);
  const { options } = quote.snapshot;

  async function confirmMark(mark: QuoteMark): Promise<boolean> {
    const signature = acceptances.find(
      ({ optionIndex }) => optionIndex === quote.acceptedOptionIndex,
    );
    if (!signature || (mark.status === 'accepted' && mark.optionIndex === signature.optionIndex))
      return true;
    return confirmAction({
      title: 'Change a signed quote?',
      message: `What ${signature.signerName} signed will no longer count as accepted. The signed PDF is kept.`,
      confirmLabel: 'Change it',
    });
  }

  async function applyMark(mark: QuoteMark): Promise<void> {
    if (await confirmMark(mark)) await reportFailure(runMarkQuote(quote, mark));
  }

  function selectStatus(status: QuoteStatus): Promise<void> {
    if (status !== 'accepted') return applyMark({ status });
    if (options.length === 1) return applyMark({ status, optionIndex: 0 });
    const items = options.map(({ name, totals }, index) => ({
      label: `Option ${index + 1}: ${name}`,
      detail: formatMoney(totals.total, quote.currency, locale),
      isSelected: index === quote.acceptedOptionIndex,
      onSelect: () => applyMark({ status, optionIndex: index }),
    }));
    return showMenu('Which option was accepted?', items);
  }

  function showStatusMenu(): void {
    const items = STATUS_CHOICES.map(({ value, label }) => ({
      label,
      isSelected: value === quote.status,
      onSelect: () => selectStatus(value),
    }));
    void showMenu(`Mark ${formatQuoteIdentity(quote)} as`, items);
  }

  return (
    <Button
      label="Mark as"
      accessibilityLabel={`Mark v${quote.version} as`}
      icon={Flag}
      variant="outlined"
      isCompact
      onPress={showStatusMenu}
    />
  );
}
