import { launchApp } from '../../../src/state/actions/launchApp';
import { getBusiness } from '../../../src/state/database/repositories/businessRepository';
import { createFakeServices, type FakeServices } from '../../support/createFakeServices';
import { createTestDependencies } from '../../support/createTestDependencies';
import { GERMAN_LOCALE, US_LOCALE } from '../../support/locales';

test.each([
  [US_LOCALE, { currency: 'USD', defaultUnits: 'imperial', cutAllowanceUm: 50_800 }],
  [GERMAN_LOCALE, { currency: 'EUR', defaultUnits: 'metric', cutAllowanceUm: 50_000 }],
])('the first launch takes its defaults from locale %#', async (locale, expectedDefaults) => {
  const { database } = await launchApp(await createFakeServices({ locale }));

  expect(await database.runRead(getBusiness)).toMatchObject(expectedDefaults);
});

async function launchWithOrphanFile(services: FakeServices) {
  await services.fileStore.writeText('/private/photos/orphan.jpg', 'bytes');
  const { storedFileQueue } = await launchApp(services);
  return storedFileQueue.enqueueTask(() => services.fileStore.listFileNames('/private/photos'));
}

test('a launch with an existing database deletes an unreferenced file', async () => {
  expect(await launchWithOrphanFile(await createTestDependencies())).toEqual([]);
});

test('a launch with a new database deletes no file', async () => {
  expect(await launchWithOrphanFile(await createFakeServices())).toEqual(['orphan.jpg']);
});
