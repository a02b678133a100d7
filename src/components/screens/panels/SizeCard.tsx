import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLocale } from '../../../state/hooks/useServices';
import { UNIT_LABELS } from '../../../utils/format/labels';
import { EMPTY_LENGTH_INPUT } from '../../../utils/input/lengthInput';
import type { Job } from '../../../utils/model/job';
import type { PanelDraft, PanelEntry } from '../../../utils/panels/panelDraft';
import { listPanelSides } from '../../../utils/panels/panelSides';
import { UNIT_SYSTEMS } from '../../../utils/units/unitSizes';
import { DecimalField } from '../../forms/DecimalField';
import { useKeypad } from '../../forms/KeypadProvider';
import { LengthField } from '../../forms/LengthField';
import { SwitchField } from '../../forms/SwitchField';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';
import { AlignmentField } from './AlignmentField';
import { ShapeDiagram } from './ShapeDiagram';
import { SizeNotices } from './SizeNotices';
import { SizeReadout } from './SizeReadout';
import { useDraftGeometry } from './useDraftGeometry';

export function SizeCard({ job, entry }: { job: Job; entry: PanelEntry }): ReactElement {
  const locale = useLocale();
  const unitSystem = job.project.units;
  const { draft, geometry } = useDraftGeometry({
    initialGeometry: entry.attributes,
    unitSystem,
    locale,
  });
  const { shape, alignment, isRotated } = draft;
  const { target } = useKeypad();
  const isNarrowWindow = useIsNarrowWindow();
  const sides = listPanelSides(draft);
  const { getFieldState, setValue } = useFormContext<PanelDraft>();

  /** A perimeter that was measured for the previous size no longer applies. */
  function clearStoredPerimeter(): void {
    if (entry.attributes.perimeterUm !== null && !getFieldState('perimeterUm').isDirty) {
      setValue('perimeterUm', EMPTY_LENGTH_INPUT, { shouldDirty: true });
    }
  }

  return (
    <Card>
      <Row gap="md">
        <ShapeDiagram
          geometry={geometry ?? { shape, alignment, isRotated }}
          size={isNarrowWindow ? 56 : 100}
          highlightedSide={sides.find(({ name }) => name === target?.fieldName)?.name}
        />
        <Column isFlexible>
          {sides.map(({ name, label }, index) => (
            <LengthField
              key={name}
              name={name}
              label={label}
              unitSystem={unitSystem}
              nextFieldName={sides[index + 1]?.name}
              onChange={clearStoredPerimeter}
              isPrefilled={
                entry.panelId === null || entry.attributes.dimensionSource === 'estimated'
              }
            />
          ))}
          {shape === 'custom' && (
            <DecimalField
              name="customAreaUm2"
              onChangeText={clearStoredPerimeter}
              label="Panel area"
              suffix={UNIT_LABELS[UNIT_SYSTEMS[unitSystem].areaUnit]}
            />
          )}
        </Column>
      </Row>
      <SizeReadout geometry={geometry} unitSystem={unitSystem} />
      {geometry && <SizeNotices job={job} entry={entry} geometry={geometry} />}
      {(shape === 'tri' || shape === 'trap') && (
        <AlignmentField shape={shape} isRotated={isRotated} />
      )}
      {shape === 'trap' && (
        <SwitchField
          name="isRotated"
          label="Parallel sides are vertical"
          hint="As on a gable end"
        />
      )}
      {shape !== 'rect' && (
        <LengthField
          name="perimeterUm"
          label="Measured perimeter"
          hint="Optional. It replaces the calculated one."
          unitSystem={unitSystem}
        />
      )}
    </Card>
  );
}
