import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import type { UnitSystem } from '../../../utils/model/fields';
import type { PricingSettings } from '../../../utils/model/pricingSettings';
import { createPricingDraft, createPricingDraftSchema } from '../../../utils/settings/pricingDraft';
import { ChoiceField } from '../../forms/ChoiceField';
import { DecimalField } from '../../forms/DecimalField';
import { EditScreen } from '../../forms/EditScreen';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { Card } from '../../ui/Card';
import { listChoices } from '../../ui/choices';
import { FillRow } from '../../ui/FillRow';
import { Text } from '../../ui/Text';
import { LaborRateFields } from './LaborRateFields';

type Props = {
  settings: PricingSettings;
  unitSystem: UnitSystem;
  currency: string;
  introduction: string;
  onSave: (settings: PricingSettings) => Promise<void>;
};

export function PricingForm({
  settings,
  unitSystem,
  currency,
  introduction,
  onSave,
}: Props): ReactElement {
  const locale = useLocale();
  return (
    <EditScreen
      schema={createPricingDraftSchema(currency, locale)}
      initialDraft={createPricingDraft(settings, unitSystem, locale)}
      onSave={onSave}
    >
      <Text variant="caption">{introduction}</Text>
      <LaborRateFields currency={currency} />
      <Card title="Materials and minimum">
        <SwitchField
          name="areMaterialsIncluded"
          label="Materials included"
          hint="Your labor rate is the installed price. No material line is billed."
        />
        <FillRow minimumItemWidth={120}>
          <DecimalField name="markupPercent" label="Material markup" placeholder="0" suffix="%" />
          <DecimalField name="jobMinimum" label="Job minimum" placeholder="0" suffix={currency} />
        </FillRow>
      </Card>
      <Card title="Tax">
        <FillRow minimumItemWidth={120}>
          <DecimalField name="taxPercent" label="Tax rate" placeholder="0" suffix="%" />
          <TextField
            name="taxLabel"
            label="Tax label"
            placeholder="Tax"
            hint="Such as VAT or GST"
          />
        </FillRow>
        <SwitchField name="isLaborTaxable" label="Tax labor" />
      </Card>
      <Card title="Quote">
        <ChoiceField
          name="quoteLayout"
          label="Layout"
          choices={listChoices({ itemized: 'Itemized', summary: 'Summary' })}
          hint="Summary shows the scope of work and one price."
        />
        <DecimalField name="depositPercent" label="Deposit" placeholder="0" suffix="%" />
        <TextField name="warrantyText" label="Warranty" multiline />
      </Card>
    </EditScreen>
  );
}
