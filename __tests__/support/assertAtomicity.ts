import { launchApp } from '../../src/state/actions/launchApp';
import { listReferencedPaths } from '../../src/state/database/repositories/storedFileRepository';
import { cleanUpStoredFiles } from '../../src/state/files/storedFiles';
import type { Dependencies } from '../../src/state/services/Dependencies';
import { createFakeServices } from './createFakeServices';
import { createFaultInjector, type FailureMode, type Fault } from './createFaultInjector';
import type { TestDependencies } from './createTestDependencies';
import { readStoredState } from './readStoredState';

type Scenario<Input> = {
  /** Stores the old state on a new phone, without faults. Its result is passed to `runAction`. */
  arrangeState: (dependencies: TestDependencies) => Promise<Input>;
  runAction: (dependencies: Dependencies, input: Input) => Promise<unknown>;
};

async function runScenario<Input>(scenario: Scenario<Input>, fault: Fault | null) {
  // Sequential ids make the rows and file names of different runs comparable.
  let idCount = 0;
  const createId = () => `0-0-0-0-${++idCount}` as const;
  const services = { ...(await createFakeServices()), createId };
  const injector = createFaultInjector(services);
  const faultyDependencies = await launchApp(injector.faultyServices);
  const input = await scenario.arrangeState({ ...faultyDependencies, ...services });
  const initialState = await readStoredState(services);

  injector.scheduleFault(fault);
  const [result] = await Promise.allSettled([scenario.runAction(faultyDependencies, input)]);
  const operationCount = injector.getOperationCount();

  // SQLite discards an open transaction when its process ends.
  await services.sqlDriver.executeStatement('ROLLBACK').catch(() => undefined);
  await cleanUpStoredFiles(await launchApp(services));
  const finalState = await readStoredState(services);
  const referencedPaths = await listReferencedPaths(services.sqlDriver);
  const missingPaths = referencedPaths.filter((path) => !(path in finalState.files));
  return { result, operationCount, initialState, finalState, missingPaths };
}

/**
 * Fails each file or SQL operation of `runAction` in turn, then relaunches. Asserts that a rejected
 * action leaves exactly the old rows and files, that a resolved one leaves exactly the new ones,
 * and that no row references a missing file. Resolves with the number of failure points.
 */
export async function assertAtomicity<Input>(failureMode: FailureMode, scenario: Scenario<Input>) {
  const baseline = await runScenario(scenario, null);
  if (baseline.result.status === 'rejected') throw baseline.result.reason;
  expect(baseline.finalState).not.toEqual(baseline.initialState);

  for (let operationIndex = 0; operationIndex < baseline.operationCount; operationIndex++) {
    const run = await runScenario(scenario, { failureMode, operationIndex });
    expect({ operationIndex, state: run.finalState, missingPaths: run.missingPaths }).toEqual({
      operationIndex,
      state: run.result.status === 'fulfilled' ? baseline.finalState : run.initialState,
      missingPaths: [],
    });
  }
  return baseline.operationCount;
}
