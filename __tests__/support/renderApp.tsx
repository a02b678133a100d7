import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/components/App';
import type { NativeViews } from '../../src/components/nativeViews/NativeViews';
import type { Job } from '../../src/utils/model/job';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createTestDependencies } from './createTestDependencies';
import { createFakeViews } from './fakeViews';
import { pressButton, settleUpdates } from './userActions';

type Options = { services?: FakeServices; nativeViews?: Partial<NativeViews> };

/** Renders the whole App on a fresh install, or on `services`. */
export async function renderApp(options: Options = {}) {
  const services = options.services ?? (await createFakeServices());
  render(
    <App
      services={services}
      nativeViews={{ ...createFakeViews(services), ...options.nativeViews }}
    />,
  );
  await settleUpdates();
  return services;
}

export function relaunchApp(services: FakeServices) {
  screen.unmount();
  return renderApp({ services });
}

/** Stores `job`, renders the App and opens that project. */
export async function renderProject(job: Job, nativeViews?: Partial<NativeViews>) {
  const dependencies = await createTestDependencies(job);
  await renderApp({ services: dependencies, nativeViews });
  await pressButton(/Edited/);
  return dependencies;
}
