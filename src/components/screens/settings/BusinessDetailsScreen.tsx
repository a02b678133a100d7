import type { ReactElement } from 'react';
import { updateBusiness } from '../../../state/actions/business/updateBusiness';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { businessDetailsDraftSchema } from '../../../utils/settings/businessDrafts';
import { ContactFields } from '../../forms/ContactFields';
import { EditScreen } from '../../forms/EditScreen';
import { TextField } from '../../forms/TextField';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';

export function BusinessDetailsScreen(): ReactElement {
  const runUpdateBusiness = useAction(updateBusiness);
  return (
    <QueryView query={useBusiness()}>
      {(business) => (
        <EditScreen
          schema={businessDetailsDraftSchema}
          initialDraft={business}
          onSave={runUpdateBusiness}
        >
          <Text variant="caption">These print at the top of your quotes.</Text>
          <TextField
            name="name"
            label="Business name"
            autoCapitalize="words"
            nextFieldName="address"
          />
          <TextField name="address" label="Address" autoCapitalize="words" nextFieldName="phone" />
          <ContactFields nextFieldName="licenseNumber" />
          <TextField
            name="licenseNumber"
            label="License no."
            autoCapitalize="characters"
            autoCorrect={false}
            nextFieldName="taxNumber"
          />
          <TextField
            name="taxNumber"
            label="Tax number"
            hint="Your VAT or GST number, if quotes must show one."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </EditScreen>
      )}
    </QueryView>
  );
}
