import type { ReactElement } from 'react';
import { updateEstimate } from '../../../state/actions/estimates/updateEstimate';
import { useAction } from '../../../state/hooks/useAction';
import { useJob } from '../../../state/hooks/useJob';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { PricingForm } from './PricingForm';

export function JobPricingScreen({ route }: ScreenProps<'JobPricing'>): ReactElement {
  const runUpdateEstimate = useAction(updateEstimate);
  return (
    <QueryView query={useJob(route.params.projectId)}>
      {({ business, project, estimate }) => (
        <PricingForm
          settings={estimate}
          unitSystem={project.units}
          currency={business.currency}
          introduction="These apply to this job only. Your defaults are in Settings."
          onSave={(settings) => runUpdateEstimate(project.id, settings)}
        />
      )}
    </QueryView>
  );
}
