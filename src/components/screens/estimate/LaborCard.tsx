import { useState, type ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { LABOR_MODE_LABELS, UNIT_LABELS } from '../../../utils/format/labels';
import {
  createOptionalDecimalInput,
  QUANTITY_RANGE,
  RATE_RANGE,
} from '../../../utils/input/decimalInput';
import type { EstimateLine } from '../../../utils/model/estimateLine';
import type { Job } from '../../../utils/model/job';
import { getAreaRateUnit } from '../../../utils/settings/pricingDraft';
import { Card } from '../../ui/Card';
import { listChoices } from '../../ui/choices';
import { DividedList } from '../../ui/DividedList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EstimateInput } from './EstimateInput';
import { LineRow } from './LineRow';
import type { EstimateEditor } from './useEstimateEditor';

const RATE_FIELDS = { perPanel: 'panelRate', perArea: 'areaRate', hourly: 'hourlyRate' } as const;

type Props = { job: Job; lines: EstimateLine[]; editor: EstimateEditor };

export function LaborCard({ job, lines, editor }: Props): ReactElement {
  const locale = useLocale();
  const { estimate } = job;
  const { laborMode } = estimate;
  const rateField = RATE_FIELDS[laborMode];
  // The unit is state so that clearing a rate to retype it does not change its unit.
  const [areaRateUnit, setAreaRateUnit] = useState(getAreaRateUnit(estimate, job.project.units));
  if (estimate.areaRate !== null && estimate.areaRateUnit !== areaRateUnit) {
    setAreaRateUnit(estimate.areaRateUnit);
  }
  const rateUnitLabel = { perPanel: 'panel', perArea: UNIT_LABELS[areaRateUnit], hourly: 'hour' }[
    laborMode
  ];

  return (
    <Card title={estimate.areMaterialsIncluded ? 'Labor, materials included' : 'Labor'}>
      <SegmentedControl
        label="Charge labor"
        choices={listChoices(LABOR_MODE_LABELS)}
        value={laborMode}
        onChange={(newMode) => editor.applyChanges({ laborMode: newMode })}
      />
      <DividedList>
        <EstimateInput
          key={rateField}
          ref={editor.registerInput('laborRate')}
          label={`Rate per ${rateUnitLabel}`}
          suffix={job.business.currency}
          value={estimate[rateField]}
          emptyValue={null}
          schema={createOptionalDecimalInput(RATE_RANGE, locale)}
          onSave={(rate) => editor.saveChanges({ [rateField]: rate, areaRateUnit })}
        />
        {laborMode === 'hourly' && (
          <EstimateInput
            ref={editor.registerInput('hours')}
            label="Hours"
            suffix="hrs"
            value={estimate.hours}
            emptyValue={null}
            schema={createOptionalDecimalInput(QUANTITY_RANGE, locale)}
            onSave={(hours) => editor.saveChanges({ hours })}
          />
        )}
        {lines
          .filter(({ kind }) => kind === 'labor' || kind === 'minimum')
          .map((line) => (
            <LineRow key={line.id} job={job} line={line} />
          ))}
      </DividedList>
    </Card>
  );
}
