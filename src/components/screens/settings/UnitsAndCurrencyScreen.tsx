import type { ReactElement } from 'react';
import { updateBusiness } from '../../../state/actions/business/updateBusiness';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { useLocale } from '../../../state/hooks/useServices';
import { UNIT_SYSTEM_LABELS } from '../../../utils/format/labels';
import type { Business } from '../../../utils/model/business';
import {
  createUnitSettingsDraft,
  createUnitSettingsDraftSchema,
  type UnitSettings,
} from '../../../utils/settings/businessDrafts';
import { useDialogs } from '../../dialogs/useDialogs';
import { ChoiceField } from '../../forms/ChoiceField';
import { EditScreen } from '../../forms/EditScreen';
import { LengthField } from '../../forms/LengthField';
import { TextField } from '../../forms/TextField';
import { listChoices } from '../../ui/choices';
import { QueryView } from '../../ui/QueryView';

function UnitsAndCurrencyForm({ business }: { business: Business }): ReactElement {
  const locale = useLocale();
  const runUpdateBusiness = useAction(updateBusiness);
  const { confirmAction } = useDialogs();

  async function confirmCurrencyChange({ currency }: UnitSettings): Promise<boolean> {
    if (currency === business.currency) return true;
    return confirmAction({
      title: `Change the currency to ${currency}?`,
      message: `Nothing is converted: a price of 100 ${business.currency} becomes 100 ${currency}. Saved quotes keep their currency.`,
      confirmLabel: 'Change currency',
    });
  }

  return (
    <EditScreen
      schema={createUnitSettingsDraftSchema(business, locale)}
      initialDraft={createUnitSettingsDraft(business, locale)}
      confirmSave={confirmCurrencyChange}
      onSave={runUpdateBusiness}
    >
      <ChoiceField
        name="defaultUnits"
        label="Units for new projects"
        choices={listChoices(UNIT_SYSTEM_LABELS)}
      />
      <TextField
        name="currency"
        label="Currency"
        hint="A three-letter code, such as USD, CAD, AUD, EUR or GBP."
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      <LengthField
        name="cutAllowanceUm"
        label="Overlap on each side"
        hint="The cut list adds this much mesh to every edge of a panel."
        unitSystem={business.defaultUnits}
        isMinorUnitOnly
      />
    </EditScreen>
  );
}

export function UnitsAndCurrencyScreen(): ReactElement {
  return (
    <QueryView query={useBusiness()}>
      {(business) => <UnitsAndCurrencyForm business={business} />}
    </QueryView>
  );
}
