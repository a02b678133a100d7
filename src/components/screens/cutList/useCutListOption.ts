import { useMemo, useState } from 'react';
import { useQuoteHistory } from '../../../state/hooks/useQuotes';
import type { Job } from '../../../utils/model/job';
import { applyOption, BASE_OPTION, getOptionName } from '../../../utils/pricing/quoteOptions';

type CutListOption = {
  optionJob: Job;
  optionIndex: number;
  setOptionIndex: (index: number) => void;
};

/** The option to cut for. It starts as the one that the customer accepted, or else the first. */
export function useCutListOption(job: Job): CutListOption {
  const savedQuotes = useQuoteHistory(job.project.id).data?.savedQuotes ?? [];
  const [selectedIndex, setOptionIndex] = useState<number>();

  const quote = savedQuotes.find((savedQuote) => savedQuote.quote.status === 'accepted')?.quote;
  const acceptedName = quote?.snapshot.options[quote.acceptedOptionIndex ?? 0]?.name;
  const acceptedIndex = job.options.findIndex(
    (option) => getOptionName(job, option) === acceptedName,
  );
  const optionIndex = selectedIndex ?? Math.max(acceptedIndex, 0);

  const optionJob = useMemo(
    () => applyOption(job, job.options[optionIndex] ?? BASE_OPTION),
    [job, optionIndex],
  );
  return { optionJob, optionIndex, setOptionIndex };
}
