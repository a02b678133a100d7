import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Section } from '../../../utils/model/section';
import { suggestWallNames } from '../../../utils/sections/sectionNames';
import { TextField } from '../../forms/TextField';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Column } from '../../ui/Column';

export function SectionNameField({ sections }: { sections: Section[] }): ReactElement {
  const { setValue } = useFormContext<Pick<Section, 'name'>>();
  return (
    <Column>
      <TextField name="name" label="Section name" selectTextOnFocus />
      <ChipRow label="Common names" isScrollable>
        {suggestWallNames(sections).map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => setValue('name', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
