import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UnitSystem } from '../../../utils/model/fields';
import { LengthField } from '../../forms/LengthField';
import { SwitchField } from '../../forms/SwitchField';

export function ChairRailFields({ unitSystem }: { unitSystem: UnitSystem }): ReactElement {
  const hasChairRail = useWatch<{ hasChairRail: boolean }>({ name: 'hasChairRail' });
  return (
    <>
      <SwitchField name="hasChairRail" label="Chair rail" />
      {hasChairRail && (
        <LengthField
          name="chairRailUm"
          label="Chair rail height"
          unitSystem={unitSystem}
          isPrefilled
        />
      )}
    </>
  );
}
