import type { CutPlan, CutPlanInput } from './CutPlan';
import { planCuts } from './planCuts';

const MAX_CACHED_PLAN_COUNT = 32;

/** Ordered from the least to the most recently used. */
const plansByKey = new Map<string, CutPlan>();

/**
 * `planCuts`, memoized by value because each reload of a job creates new objects.
 * Callers share the result and must not mutate it.
 */
export function getCachedPlan(input: CutPlanInput): CutPlan {
  const key = JSON.stringify(input);
  const plan = plansByKey.get(key) ?? planCuts(input);
  plansByKey.delete(key);
  plansByKey.set(key, plan);
  const [oldestKey] = plansByKey.keys();
  if (oldestKey && plansByKey.size > MAX_CACHED_PLAN_COUNT) plansByKey.delete(oldestKey);
  return plan;
}
