import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useLocale } from '../../../state/hooks/useServices';
import type { MaterialDraft } from '../../../utils/materials/materialDraft';
import { COMMON_ROLL_WIDTHS_UM } from '../../../utils/materials/materialPresets';
import type { UnitSystem } from '../../../utils/model/fields';
import { formatMinorUnitLength } from '../../../utils/units/formatLength';
import { FieldFrame } from '../../forms/FieldFrame';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

type Props = { unitSystem: UnitSystem; isSingleWidth: boolean };

export function RollWidthsField({ unitSystem, isSingleWidth }: Props): ReactElement {
  const locale = useLocale();
  const { trigger } = useFormContext<MaterialDraft>();
  const { field } = useController<MaterialDraft, 'rollWidthsUm'>({ name: 'rollWidthsUm' });
  const selectedWidthsUm = field.value;
  const [offeredWidthsUm] = useState(() =>
    [...new Set([...COMMON_ROLL_WIDTHS_UM[unitSystem], ...selectedWidthsUm])].sort(
      (first, second) => first - second,
    ),
  );
  const label = isSingleWidth ? 'Roll width' : 'Roll widths you stock';

  function toggleWidth(widthUm: number): void {
    if (selectedWidthsUm.includes(widthUm)) {
      field.onChange(selectedWidthsUm.filter((selectedUm) => selectedUm !== widthUm));
    } else {
      field.onChange(isSingleWidth ? [widthUm] : [...selectedWidthsUm, widthUm]);
    }
    void trigger('otherWidth');
  }

  return (
    <FieldFrame label={label}>
      <ChipRow label={label}>
        {offeredWidthsUm.map((widthUm) => (
          <Chip
            key={widthUm}
            role="checkbox"
            label={formatMinorUnitLength(widthUm, unitSystem, locale)}
            isSelected={selectedWidthsUm.includes(widthUm)}
            onPress={() => toggleWidth(widthUm)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
