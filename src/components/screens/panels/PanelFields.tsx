import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { PhotoImport } from '../../../state/hooks/usePhotoImport';
import {
  DAMAGE_LABELS,
  PANEL_ACTION_LABELS,
  PANEL_SHAPE_LABELS,
  PANEL_TYPE_LABELS,
} from '../../../utils/format/labels';
import type { Job } from '../../../utils/model/job';
import type { PanelDraft, PanelEntry } from '../../../utils/panels/panelDraft';
import { listPanelSides } from '../../../utils/panels/panelSides';
import { getActionForDamage } from '../../../utils/panels/panelState';
import { ChoiceField } from '../../forms/ChoiceField';
import { CountField } from '../../forms/CountField';
import { DecimalField } from '../../forms/DecimalField';
import { MoreSection } from '../../forms/MoreSection';
import { SelectField } from '../../forms/SelectField';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { listChoices, listRowChoices } from '../../ui/choices';
import { Column } from '../../ui/Column';
import { FillRow } from '../../ui/FillRow';
import { PhotosField } from '../photos/PhotosField';
import { MaterialField } from './MaterialField';
import { RecentSizes } from './RecentSizes';
import { SizeCard } from './SizeCard';

type Props = { job: Job; entry: PanelEntry; generatedLabel: string; photoImport: PhotoImport };

export function PanelFields({ job, entry, generatedLabel, photoImport }: Props): ReactElement {
  const { control, getValues, setValue, setFocus } = useFormContext<PanelDraft>();
  const shape = useWatch({ control, name: 'shape' });
  const isNew = entry.panelId === null;

  useEffect(() => {
    if (isNew) setFocus(listPanelSides({ ...getValues(), shape })[0]?.name ?? 'customAreaUm2');
  }, [isNew, shape, getValues, setFocus]);

  return (
    <>
      <ChoiceField
        name="shape"
        label="Shape"
        isLabelHidden
        choices={listChoices(PANEL_SHAPE_LABELS)}
        onChange={(newShape) => setValue('alignment', newShape === 'trap' ? 'left' : null)}
      />
      <SizeCard job={job} entry={entry} />
      <Column>
        <RecentSizes job={job} sectionId={entry.sectionId} />
        <ChoiceField
          name="damage"
          label="Damage"
          appearance="scrollingChips"
          choices={listChoices(DAMAGE_LABELS)}
          onChange={(damage) =>
            setValue('action', getActionForDamage(damage, getValues('action')), {
              shouldDirty: true,
            })
          }
        />
        <ChoiceField
          name="action"
          label="Action"
          isLabelHidden
          choices={listChoices(PANEL_ACTION_LABELS)}
        />
      </Column>
      <ChoiceField name="panelType" label="Panel type" choices={listChoices(PANEL_TYPE_LABELS)} />
      {isNew && <CountField name="count" label="Panels like this" />}
      <FillRow minimumItemWidth={160}>
        <MaterialField job={job} kind="mesh" />
        <MaterialField job={job} kind="spline" />
      </FillRow>
      <PhotosField photoImport={photoImport} />
      <MoreSection
        summary="label, position, labor, notes"
        fieldNames={['label', 'laborOverride', 'notes']}
        isInitiallyOpen={entry.attributes.notes !== '' || entry.attributes.laborOverride !== null}
      >
        <TextField
          name="label"
          label="Label"
          placeholder={generatedLabel}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {job.sections.length > 1 && (
          <SelectField name="sectionId" label="Section" choices={listRowChoices(job.sections)} />
        )}
        <SwitchField
          name="isStacked"
          label="Above the previous panel"
          hint="In the same bay, as over a chair rail"
        />
        <DecimalField
          name="laborOverride"
          label="Labor for this panel"
          suffix={job.business.currency}
          hint="Replaces your per-panel rate. Leave it empty to use the rate; 0 is free."
        />
        <TextField
          name="notes"
          label="Notes"
          hint="For you and your crew. Not printed on the quote."
          multiline
        />
      </MoreSection>
    </>
  );
}
