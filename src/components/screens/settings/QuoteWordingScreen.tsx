import type { ReactElement } from 'react';
import { updateBusiness } from '../../../state/actions/business/updateBusiness';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { quoteWordingDraftSchema } from '../../../utils/settings/businessDrafts';
import { EditScreen } from '../../forms/EditScreen';
import { TextField } from '../../forms/TextField';
import { QueryView } from '../../ui/QueryView';

export function QuoteWordingScreen(): ReactElement {
  const runUpdateBusiness = useAction(updateBusiness);
  return (
    <QueryView query={useBusiness()}>
      {(business) => (
        <EditScreen
          schema={quoteWordingDraftSchema}
          initialDraft={business}
          onSave={runUpdateBusiness}
        >
          <TextField
            name="termsText"
            label="Quote terms"
            hint="Printed at the end of every new quote."
            multiline
          />
          <TextField
            name="signatureNotice"
            label="Notice beside the signature"
            hint="Printed in bold at 12 points. Sales made at a customer’s home may need a cancellation notice, so check the rules where you work."
            multiline
          />
        </EditScreen>
      )}
    </QueryView>
  );
}
