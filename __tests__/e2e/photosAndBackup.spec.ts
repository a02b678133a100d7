import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import type { PreviewUser } from '../../dev/browser/PreviewUser';
import { buildJob, buildPanels } from '../support/builders';
import { openSeededProject } from './openSeededProject';
import { readPdf } from './readPdf';
import { pickPhotos } from './testImages';

async function openPanelWithPhoto(page: Page) {
  const user = await openSeededProject(
    page,
    buildJob({ panels: buildPanels([{}]), estimate: { panelRate: '65' } }),
  );
  await user.pressButtons(/^F1,/);
  await pickPhotos(user);
  return user;
}

async function toggleInclusionAndReadQuote(user: PreviewUser) {
  await user.pressButtons(/^Photo 1/);
  await user.tapControl('switch', 'Include in quote');
  await user.pressButtons('Done', 'Save', 'Estimate', 'Create quote');
  return readPdf(await user.downloadFile('Share'));
}

async function backUpQuotedProject(page: Page) {
  const user = await openPanelWithPhoto(page);
  await user.pressButtons('Save', 'Estimate', 'Create quote');
  const pdfBytes = readFileSync(await user.downloadFile('Share'));
  await page.reload();
  await user.openTab('Settings');
  const zipPath = await user.downloadFile('Save backup');
  await user.pressButtons('OK');
  return { user, zipPath, pdfBytes };
}

test('check 9: the PDF has a photo only while "Include in quote" is on', async ({ page }) => {
  const user = await openPanelWithPhoto(page);

  const pdfWithSwitchOff = await toggleInclusionAndReadQuote(user);
  await page.reload();
  await user.pressButtons(/Edited/, /^F1,/);
  const pdfWithSwitchOn = await toggleInclusionAndReadQuote(user);

  expect([pdfWithSwitchOff.imageCount, pdfWithSwitchOn.imageCount]).toEqual([0, 1]);
});

test('unzip accepts an exported backup', async ({ page }) => {
  const { zipPath } = await backUpQuotedProject(page);

  expect(execFileSync('unzip', ['-t', zipPath], { encoding: 'utf8' })).toContain(
    'No errors detected',
  );
});

test('check 12: a restore brings back a deleted project with its photo and its PDF', async ({
  page,
}) => {
  const { user, zipPath, pdfBytes } = await backUpQuotedProject(page);
  await user.openTab('Projects');
  await user.pressButtons(/Edited/, 'Project menu', 'Delete project');
  await user.enterText('Type DELETE to confirm', 'delete');
  await user.pressButtons('Delete project', 'Restore from a backup');

  await user.pickFiles('Choose backup file', zipPath);
  await user.pressButtons('Merge backup', 'View projects', /\$91\.63/, /^F1,/, /^Photo 1/);

  await expect(page.getByAltText('Full-size photo')).toHaveJSProperty('naturalWidth', 2048);
  await page.reload();
  await user.pressButtons(/Edited/, 'Quotes');
  expect(readFileSync(await user.downloadFile('Share')).equals(pdfBytes)).toBe(true);
});

test('check 12: a truncated backup is refused', async ({ page }) => {
  const { user, zipPath } = await backUpQuotedProject(page);
  await user.pressButtons('Restore from a backup');

  await user.pickFiles('Choose backup file', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: readFileSync(zipPath).subarray(0, 5_000),
  });

  await expect(user.findControl('heading', 'Not restored. Nothing was changed.')).toBeVisible();
});
