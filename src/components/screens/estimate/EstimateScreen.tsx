import { useMemo, type ReactElement } from 'react';
import { useJob } from '../../../state/hooks/useJob';
import { useLocale } from '../../../state/hooks/useServices';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { formatMoney } from '../../../utils/format/formatMoney';
import type { Job } from '../../../utils/model/job';
import { isMarkedForWork } from '../../../utils/panels/panelState';
import { priceJob } from '../../../utils/pricing/priceJob';
import { applyFirstOption } from '../../../utils/pricing/quoteOptions';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TotalBar } from '../../ui/TotalBar';
import { ChargesCard } from './ChargesCard';
import { CreateQuoteButton } from './CreateQuoteButton';
import { EstimateNotices } from './EstimateNotices';
import { LaborCard } from './LaborCard';
import { MaterialsCard } from './MaterialsCard';
import { MorePricingCard } from './MorePricingCard';
import { OptionsCard } from './OptionsCard';
import { TotalsCard } from './TotalsCard';
import { useEstimateEditor } from './useEstimateEditor';

function EstimateView({ job }: { job: Job }): ReactElement {
  const pricedJob = useMemo(() => applyFirstOption(job), [job]);
  const { project, business, panels, options } = pricedJob;
  const locale = useLocale();
  const editor = useEstimateEditor(project.id);
  const result = useMemo(() => priceJob(pricedJob), [pricedJob]);
  const { lines, totals } = result;

  const footer = (
    <TotalBar
      label={options.length > 1 ? 'Option 1 total' : 'Total'}
      amountText={formatMoney(totals.total, business.currency, locale)}
    >
      <CreateQuoteButton projectId={project.id} editor={editor} />
    </TotalBar>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title="Estimate"
        subtitle={joinDetails([
          project.customerName,
          formatCount(panels.filter(isMarkedForWork).length, 'panel'),
        ])}
      />
      <EstimateNotices job={job} editor={editor} />
      <MaterialsCard job={job} lines={lines} />
      <LaborCard job={job} lines={lines} editor={editor} />
      <ChargesCard job={job} lines={lines} />
      <TotalsCard job={job} totals={totals} editor={editor} />
      <OptionsCard job={job} />
      <MorePricingCard job={job} result={result} />
    </Screen>
  );
}

export function EstimateScreen({ route }: ScreenProps<'Estimate'>): ReactElement {
  return (
    <QueryView query={useJob(route.params.projectId)}>
      {(job) => <EstimateView job={job} />}
    </QueryView>
  );
}
