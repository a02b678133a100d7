import type { ReactElement } from 'react';
import { updateBusiness } from '../../../state/actions/business/updateBusiness';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { QueryView } from '../../ui/QueryView';
import { PricingForm } from './PricingForm';

export function DefaultPricingScreen(): ReactElement {
  const runUpdateBusiness = useAction(updateBusiness);
  return (
    <QueryView query={useBusiness()}>
      {(business) => (
        <PricingForm
          settings={business}
          unitSystem={business.defaultUnits}
          currency={business.currency}
          introduction="New projects start with these. Existing projects keep their own."
          onSave={runUpdateBusiness}
        />
      )}
    </QueryView>
  );
}
