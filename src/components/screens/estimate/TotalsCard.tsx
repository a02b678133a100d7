import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../state/hooks/useServices';
import { isZero } from '../../../utils/decimal/arithmetic';
import { formatMoney } from '../../../utils/format/formatMoney';
import { createDecimalInput, PERCENT_RANGE } from '../../../utils/input/decimalInput';
import type { Job } from '../../../utils/model/job';
import type { Totals } from '../../../utils/pricing/calculateTotals';
import { createDiscountInput } from '../../../utils/pricing/createDiscountInput';
import { getTaxLabel } from '../../../utils/quotes/formatOptionAmounts';
import { Card } from '../../ui/Card';
import { listChoices } from '../../ui/choices';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { EstimateInput } from './EstimateInput';
import type { EstimateEditor } from './useEstimateEditor';

// Without a definite width, Yoga lets the segments grow to the width of the screen.
const DISCOUNT_TYPE_WIDTH = 112;

type Props = { job: Job; totals: Totals; editor: EstimateEditor };

export function TotalsCard({ job, totals, editor }: Props): ReactElement {
  const locale = useLocale();
  const { estimate } = job;
  const { currency } = job.business;
  const { discountType } = estimate;
  const discountText = formatMoney(totals.discountAmount, currency, locale);

  return (
    <Card>
      <DividedList>
        <ListRow title="Subtotal" value={formatMoney(totals.subtotal, currency, locale)} />
        <EstimateInput
          key={discountType}
          ref={editor.registerInput('discount')}
          label="Discount"
          amountText={isZero(totals.discountAmount) ? undefined : `−${discountText}`}
          value={estimate.discountValue}
          emptyValue="0"
          schema={createDiscountInput(discountType, totals.subtotal, currency, locale)}
          onSave={(discountValue) => editor.saveChanges({ discountType, discountValue })}
        >
          <View style={{ width: DISCOUNT_TYPE_WIDTH }}>
            <SegmentedControl
              label="Discount type"
              choices={listChoices({ percent: '%', fixed: currency })}
              value={discountType}
              onChange={(newType) =>
                newType !== discountType &&
                editor.applyChanges({ discountType: newType, discountValue: '0' })
              }
            />
          </View>
        </EstimateInput>
        <EstimateInput
          ref={editor.registerInput('tax')}
          label={`${getTaxLabel(estimate)} rate`}
          amountText={
            isZero(estimate.taxPercent)
              ? undefined
              : formatMoney(totals.taxAmount, currency, locale)
          }
          suffix="%"
          value={estimate.taxPercent}
          emptyValue="0"
          schema={createDecimalInput(PERCENT_RANGE, locale)}
          onSave={(taxPercent) => editor.saveChanges({ taxPercent })}
        />
        {!isZero(estimate.taxPercent) && (
          <SwitchRow
            label="Tax labor"
            isOn={estimate.isLaborTaxable}
            onChange={(isLaborTaxable) => editor.applyChanges({ isLaborTaxable })}
          />
        )}
      </DividedList>
    </Card>
  );
}
