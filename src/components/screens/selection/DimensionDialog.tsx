import type { ReactElement } from 'react';
import { z } from 'zod';
import { useLocale } from '../../../state/hooks/useServices';
import { createLengthInput, EMPTY_LENGTH_INPUT } from '../../../utils/input/lengthInput';
import type { UnitSystem } from '../../../utils/model/fields';
import type { Dimension } from '../../../utils/panels/bulkEdit';
import { FormDialog } from '../../forms/FormDialog';
import { LengthField } from '../../forms/LengthField';
import { useDraftForm } from '../../forms/useDraftForm';

type Props = {
  title: string;
  dimension: Dimension;
  unitSystem: UnitSystem;
  onSave: (lengthUm: number) => Promise<void>;
  onClose: () => void;
};

export function DimensionDialog({
  title,
  dimension,
  unitSystem,
  onSave,
  onClose,
}: Props): ReactElement {
  const locale = useLocale();
  const schema = z.object({
    lengthUm: createLengthInput({ noun: `a ${dimension}`, unitSystem, locale }),
  });
  const form = useDraftForm(schema, { lengthUm: EMPTY_LENGTH_INPUT });
  return (
    <FormDialog
      title={title}
      form={form}
      onSave={({ lengthUm }) => onSave(lengthUm)}
      onClose={onClose}
    >
      <LengthField name="lengthUm" label={`New ${dimension}`} unitSystem={unitSystem} autoFocus />
    </FormDialog>
  );
}
