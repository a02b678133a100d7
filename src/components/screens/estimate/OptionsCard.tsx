import type { ReactElement } from 'react';
import { useLocale } from '../../../state/hooks/useServices';
import { formatMoney } from '../../../utils/format/formatMoney';
import type { Job } from '../../../utils/model/job';
import { calculateRunningTotal } from '../../../utils/pricing/priceJob';
import { applyOption, getOptionName } from '../../../utils/pricing/quoteOptions';
import { useDialogs } from '../../dialogs/useDialogs';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import { OptionDialog } from './OptionDialog';

export function OptionsCard({ job }: { job: Job }): ReactElement | null {
  const locale = useLocale();
  const { showDialog } = useDialogs();
  if (job.options.length === 0) return null;

  return (
    <Card title="Options on the quote">
      <DividedList>
        {job.options.map((option, index) => (
          <ListRow
            key={option.id}
            title={`Option ${index + 1}`}
            detail={getOptionName(job, option)}
            value={formatMoney(
              calculateRunningTotal(applyOption(job, option)),
              job.business.currency,
              locale,
            )}
            onPress={() =>
              showDialog((closeDialog) => (
                <OptionDialog job={job} option={option} onClose={closeDialog} />
              ))
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}
