import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { LABOR_MODE_LABELS, PANEL_TYPE_LABELS, UNIT_LABELS } from '../../../utils/format/labels';
import type { PricingDraft } from '../../../utils/settings/pricingDraft';
import { ChoiceField } from '../../forms/ChoiceField';
import { DecimalField } from '../../forms/DecimalField';
import { MoreSection } from '../../forms/MoreSection';
import { Card } from '../../ui/Card';
import { listChoices } from '../../ui/choices';
import { FillRow } from '../../ui/FillRow';

export function LaborRateFields({ currency }: { currency: string }): ReactElement {
  const { control, getValues, setValue } = useFormContext<PricingDraft>();
  const [areaRateUnit, panelRate] = useWatch({ control, name: ['areaRateUnit', 'panelRate'] });
  return (
    <Card title="Labor">
      <ChoiceField
        name="laborMode"
        label="Charge labor"
        choices={listChoices(LABOR_MODE_LABELS)}
        isLabelHidden
      />
      <FillRow minimumItemWidth={120}>
        <DecimalField name="panelRate" label="Rate per panel" suffix={currency} />
        <DecimalField name="hourlyRate" label="Rate per hour" suffix={currency} />
      </FillRow>
      <FillRow minimumItemWidth={120}>
        <DecimalField
          name="areaRate"
          label={`Rate per ${UNIT_LABELS[areaRateUnit]}`}
          suffix={currency}
        />
        <ChoiceField
          name="areaRateUnit"
          label="Area unit"
          choices={listChoices({ sqft: UNIT_LABELS.sqft, m2: UNIT_LABELS.m2 })}
          onChange={() => setValue('areaRate', '')}
        />
      </FillRow>
      <MoreSection
        summary="rates by panel type"
        fieldNames={['panelTypeRates']}
        isInitiallyOpen={Object.values(getValues('panelTypeRates')).some(Boolean)}
      >
        <FillRow minimumItemWidth={120}>
          {listChoices(PANEL_TYPE_LABELS).map(({ value, label }) => (
            <DecimalField
              key={value}
              name={`panelTypeRates.${value}`}
              label={`${label} panel`}
              placeholder={panelRate}
              suffix={currency}
            />
          ))}
        </FillRow>
      </MoreSection>
    </Card>
  );
}
