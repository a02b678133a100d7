import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { openSeededProject } from './openSeededProject';
import {
  TOUR_JOB,
  visitMeasuringScreens,
  visitQuotingScreens,
  visitSetupScreens,
} from './screenTours';

const DEVICES = [
  { viewport: { width: 320, height: 640 }, colorScheme: 'dark' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
] as const;
const TOURS = {
  measuring: visitMeasuringScreens,
  quoting: visitQuotingScreens,
  setup: visitSetupScreens,
};

/** Longer than the fade of a dialog, during which its contrast is too low. */
const TRANSITION_DURATION_MS = 500;

async function listSeriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const device of DEVICES) {
  test.describe(`${device.viewport.width} dp, ${device.colorScheme}`, () => {
    test.use(device);

    for (const [tourName, visitScreens] of Object.entries(TOURS)) {
      test(`axe has no serious finding on the ${tourName} screens`, async ({ page }) => {
        test.slow();
        const findings: string[] = [];

        await visitScreens(await openSeededProject(page, TOUR_JOB), async (screenName) => {
          await page.waitForTimeout(TRANSITION_DURATION_MS);
          findings.push(
            ...(await listSeriousFindings(page)).map((finding) => `${screenName}, ${finding}`),
          );
        });

        expect(findings).toEqual([]);
      });
    }
  });
}
