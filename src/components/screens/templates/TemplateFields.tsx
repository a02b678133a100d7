import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { UnitSystem } from '../../../utils/model/fields';
import { suggestBayCount } from '../../../utils/templates/templateDefaults';
import type { TemplateDraft } from '../../../utils/templates/templateDraft';
import {
  hasDepth,
  hasRise,
  MAX_DOOR_COUNT,
  MAX_WALL_COUNT,
  MIN_MANSARD_BAY_COUNTS,
  TEMPLATE_KIND_LABELS,
} from '../../../utils/templates/TemplateInput';
import { parseLength, type LengthInput } from '../../../utils/units/parseLength';
import { ChoiceField } from '../../forms/ChoiceField';
import { CountField } from '../../forms/CountField';
import { LengthField } from '../../forms/LengthField';
import { listChoices, type Choice } from '../../ui/choices';
import { FillRow } from '../../ui/FillRow';
import { Text } from '../../ui/Text';
import { ChairRailFields } from './ChairRailFields';

type BayCountName = 'lengthBayCount' | 'depthBayCount';

function listCountChoices(minimum: number, maximum: number): Choice<number>[] {
  return Array.from({ length: maximum - minimum + 1 }, (_, index) => ({
    value: minimum + index,
    label: String(minimum + index),
  }));
}

export function TemplateFields({ unitSystem }: { unitSystem: UnitSystem }): ReactElement {
  const { control, getFieldState, getValues, setValue } = useFormContext<TemplateDraft>();
  const [kind, wallCount] = useWatch({ control, name: ['kind', 'wallCount'] });
  const [editedCounts, setEditedCounts] = useState({ lengthBayCount: false, depthBayCount: false });
  const isDepthShown = hasDepth({ kind, wallCount });
  const isRiseShown = hasRise({ kind });

  /** A bay count follows its length until the user sets it. */
  function updateBayCount(name: BayCountName, length: LengthInput): void {
    const result = parseLength(length, unitSystem);
    if (editedCounts[name] || 'error' in result) return;
    const minimumCount = getValues('kind') === 'mansard' ? MIN_MANSARD_BAY_COUNTS[name] : 1;
    const count = Math.max(suggestBayCount(result.lengthUm), minimumCount);
    setValue(name, String(count), { shouldValidate: getFieldState(name).invalid });
  }

  function updateBayCounts(): void {
    updateBayCount('lengthBayCount', getValues('lengthUm'));
    updateBayCount('depthBayCount', getValues('depthUm'));
  }

  function renderBayCount(name: BayCountName, label: string): ReactElement {
    return (
      <CountField
        name={name}
        label={label}
        onChange={() => setEditedCounts({ ...editedCounts, [name]: true })}
      />
    );
  }

  return (
    <>
      <ChoiceField
        name="kind"
        label="Enclosure shape"
        isLabelHidden
        choices={listChoices(TEMPLATE_KIND_LABELS)}
        onChange={updateBayCounts}
      />
      {kind === 'lanai' && (
        <ChoiceField
          name="wallCount"
          label="Screened walls"
          choices={listCountChoices(1, MAX_WALL_COUNT)}
        />
      )}
      <FillRow minimumItemWidth={170}>
        <LengthField
          name="lengthUm"
          label="Length along house"
          unitSystem={unitSystem}
          nextFieldName={isDepthShown ? 'depthUm' : 'wallHeightUm'}
          autoFocus
          onChange={updateBayCounts}
        />
        {isDepthShown && (
          <LengthField
            name="depthUm"
            label="Depth from house"
            unitSystem={unitSystem}
            nextFieldName="wallHeightUm"
            onChange={updateBayCounts}
          />
        )}
      </FillRow>
      <FillRow minimumItemWidth={170}>
        <LengthField
          name="wallHeightUm"
          label="Wall height"
          unitSystem={unitSystem}
          nextFieldName={isRiseShown ? 'riseUm' : undefined}
          isPrefilled
        />
        {isRiseShown && (
          <LengthField name="riseUm" label="Roof rise" unitSystem={unitSystem} isPrefilled />
        )}
      </FillRow>
      {renderBayCount('lengthBayCount', 'Bays along the length')}
      {isDepthShown && renderBayCount('depthBayCount', 'Bays along the depth')}
      <ChoiceField name="doorCount" label="Doors" choices={listCountChoices(0, MAX_DOOR_COUNT)} />
      <ChairRailFields unitSystem={unitSystem} />
      <Text variant="caption">
        Panel sizes are worked out from these, and show as estimated until you edit or confirm them.
      </Text>
    </>
  );
}
