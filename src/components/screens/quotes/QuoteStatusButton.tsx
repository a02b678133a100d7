import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { markQuote } from '../../../state/actions/quotes/markQuote';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { formatMoney } from '../../../utils/format/formatMoney';
import { QUOTE_STATUS_LABELS } from '../../../utils/format/labels';
import type { QuoteStatus, QuoteVersion } from '../../../utils/model/quoteVersion';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { useDialogs } from '../../dialogs/useDialogs';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';

const STATUS_CHOICES = listChoices(QUOTE_STATUS_LABELS);

export function QuoteStatusButton({ quote }: { quote: QuoteVersion }): ReactElement {
  const locale = useLocale();
  const { showMenu, reportFailure } = useDialogs();
  const runMarkQuote = useAction(markQuote);
  const { options } = quote.snapshot;

  function markAccepted(optionIndex: number): Promise<unknown> {
    return reportFailure(runMarkQuote(quote, { status: 'accepted', optionIndex }));
  }

  function selectStatus(status: QuoteStatus): Promise<unknown> {
    if (status !== 'accepted') return reportFailure(runMarkQuote(quote, { status }));
    if (options.length === 1) return markAccepted(0);
    const items = options.map(({ name, totals }, index) => ({
      label: `Option ${index + 1}: ${name}`,
      detail: formatMoney(totals.total, quote.currency, locale),
      isSelected: index === quote.acceptedOptionIndex,
      onSelect: () => markAccepted(index),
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
