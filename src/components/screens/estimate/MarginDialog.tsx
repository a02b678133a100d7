import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { formatPercent } from '../../../utils/format/formatDecimal';
import { formatMoney } from '../../../utils/format/formatMoney';
import type { EstimateResult } from '../../../utils/pricing/calculateEstimate';
import { calculateMargin } from '../../../utils/pricing/calculateMargin';
import { Dialog } from '../../dialogs/Dialog';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

type Props = { result: EstimateResult; currency: string; onClose: () => void };

export function MarginDialog({ result, currency, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { revenue, margin, marginPercent } = calculateMargin(result);
  return (
    <Dialog
      title="Cost and margin"
      onDismiss={onClose}
      footer={<Button label="Hide" onPress={onClose} />}
    >
      <DividedList>
        <ListRow title="Price before tax" value={formatMoney(revenue, currency, locale)} />
        <ListRow
          title="Your material cost"
          value={formatMoney(result.materialCost, currency, locale)}
        />
        <ListRow
          title="Margin"
          detail={
            marginPercent === null
              ? undefined
              : `${formatPercent(marginPercent, locale)} of the price, before wages and other costs`
          }
          value={formatMoney(margin, currency, locale)}
        />
      </DividedList>
      <Text variant="caption">These figures never print.</Text>
    </Dialog>
  );
}
