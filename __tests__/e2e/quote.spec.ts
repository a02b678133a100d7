import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { PreviewUser } from '../../dev/browser/PreviewUser';
import { buildCharge, buildJob } from '../support/builders';
import { openSeededProject } from './openSeededProject';
import { readPdf } from './readPdf';
import { pickPhotos } from './testImages';

test('a fresh install reaches a saved PDF with the right total, without leaving localhost', async ({
  page,
  context,
}) => {
  const hostNames = new Set<string>();
  context.on('request', (request) => hostNames.add(new URL(request.url()).hostname));
  const user = new PreviewUser(page);
  await page.goto('/');

  await user.openTab('Materials');
  await user.pressButtons('18×14 mesh');
  await user.enterText('Price per sq ft', '0.50');
  await user.pressButtons('Save', 'Flat spline');
  await user.enterText('Price per ft', '0.10');
  await user.pressButtons('Save');
  await user.openTab('Projects');
  await user.pressButtons('New project');
  await user.typeText('A & B <Pools> "50%"');
  await user.pressButtons('Save', 'Add panel');
  await user.pressKeys('1 0 Next Next 8 Next 6');
  await user.selectChoice('Torn');
  await pickPhotos(user);
  await user.pressButtons('Save', 'Estimate');
  await user.enterText('Rate per panel', '65');
  await user.enterText('Tax rate', '7');
  await user.pressButtons('Create quote', 'Save quote');
  await user.findControl('heading', 'Quote Q-0001 v1').waitFor();

  const { text } = await readPdf(await user.downloadFile('Share'));
  // ($46.75 mesh + $4.07 spline + $65.00 labor) × 1.07.
  expect(text).toMatch(/A & B <Pools> "50%".*Total \$123\.93/);
  // A blob URL has an empty host name.
  expect([...hostNames].filter(Boolean)).toEqual(['localhost']);
});

test('a saved quote survives a reload', async ({ page }) => {
  const user = new PreviewUser(page);
  await page.goto('/');
  await user.pressButtons('Load sample project', 'Estimate', 'Create quote');
  const expectedBytes = readFileSync(await user.downloadFile('Share'));

  await page.reload();
  await user.pressButtons(/Edited/, 'Quotes');

  expect(readFileSync(await user.downloadFile('Share')).equals(expectedBytes)).toBe(true);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a validity date of 2027-03-31 prints as that date', async ({ page }) => {
      await page.clock.setSystemTime('2027-03-15T10:30:00Z');
      const user = await openSeededProject(page, buildJob({ charges: [buildCharge()] }));
      await user.pressButtons('Estimate', 'Create quote');

      await page.getByLabel('Valid until').fill('2027-03-31');

      expect((await readPdf(await user.downloadFile('Share'))).text).toContain(
        'Valid until Mar 31, 2027',
      );
    });
  });
}
