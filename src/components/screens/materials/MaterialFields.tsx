import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { UNIT_LABELS } from '../../../utils/format/labels';
import type { MaterialDraft } from '../../../utils/materials/materialDraft';
import type { UnitSystem } from '../../../utils/model/fields';
import { isPackageUnit, MATERIAL_UNITS } from '../../../utils/model/material';
import { ChoiceField } from '../../forms/ChoiceField';
import { DecimalField } from '../../forms/DecimalField';
import { LengthField } from '../../forms/LengthField';
import { MoreSection } from '../../forms/MoreSection';
import { TextField } from '../../forms/TextField';
import { FillRow } from '../../ui/FillRow';
import { RollWidthsField } from './RollWidthsField';

type Props = { unitSystem: UnitSystem; currency: string };

export function MaterialFields({ unitSystem, currency }: Props): ReactElement {
  const { control, setValue } = useFormContext<MaterialDraft>();
  const [kind, unit] = useWatch({ control, name: ['kind', 'unit'] });
  return (
    <>
      <TextField name="name" label="Name" nextFieldName="unitCost" />
      <ChoiceField
        name="unit"
        label="Priced by the"
        choices={MATERIAL_UNITS[kind].map((value) => ({ value, label: UNIT_LABELS[value] }))}
        hint={isPackageUnit(unit) ? `Estimates bill whole ${unit}s.` : undefined}
        // A price per square foot is not a price per roll, so it must be entered again.
        onChange={() => setValue('unitCost', '')}
      />
      <FillRow minimumItemWidth={130}>
        <DecimalField
          name="unitCost"
          label={`Price per ${UNIT_LABELS[unit]}`}
          suffix={currency}
          nextFieldName="wastePercent"
        />
        <DecimalField name="wastePercent" label="Waste" suffix="%" />
      </FillRow>
      {kind === 'spline' ? (
        <LengthField name="rollLength" label="Spool length" unitSystem={unitSystem} />
      ) : (
        <>
          <RollWidthsField unitSystem={unitSystem} isSingleWidth={unit === 'roll'} />
          <LengthField
            name="otherWidth"
            label="Other width"
            unitSystem={unitSystem}
            nextFieldName="rollLength"
            isMinorUnitOnly
          />
          <LengthField name="rollLength" label="Roll length" unitSystem={unitSystem} />
          <MoreSection summary="upcharge" fieldNames={['upchargePercent']}>
            <DecimalField
              name="upchargePercent"
              label="Upcharge"
              suffix="%"
              hint="Added to your rate for this mesh on jobs priced with materials included."
            />
          </MoreSection>
        </>
      )}
    </>
  );
}
