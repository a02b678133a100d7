import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Job } from '../../../utils/model/job';
import { MAX_QUOTE_OPTION_COUNT } from '../../../utils/model/limits';
import type { EstimateResult } from '../../../utils/pricing/calculateEstimate';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import { MarginDialog } from './MarginDialog';
import { OptionDialog } from './OptionDialog';

export function MorePricingCard({
  job,
  result,
}: {
  job: Job;
  result: EstimateResult;
}): ReactElement {
  const navigation = useStackNavigation();
  const { showDialog } = useDialogs();
  const canAddOption = job.panels.length > 0 && job.options.length < MAX_QUOTE_OPTION_COUNT;

  return (
    <Card title="More">
      <DividedList>
        {canAddOption && (
          <ListRow
            icon={Plus}
            title="Add an option"
            detail="Offer another mesh or a full rescreen"
            onPress={() =>
              showDialog((closeDialog) => <OptionDialog job={job} onClose={closeDialog} />)
            }
          />
        )}
        <ListRow
          icon={Calculator}
          title="Pricing for this job"
          detail="Rates, minimum, deposit, layout and warranty"
          onPress={() => navigation.navigate('JobPricing', { projectId: job.project.id })}
        />
        <ListRow
          icon={Eye}
          title="Show cost and margin"
          onPress={() =>
            showDialog((closeDialog) => (
              <MarginDialog
                result={result}
                currency={job.business.currency}
                onClose={closeDialog}
              />
            ))
          }
        />
      </DividedList>
    </Card>
  );
}
