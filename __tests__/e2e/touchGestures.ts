import type { Page } from '@playwright/test';
import type { Point } from '../../src/utils/geometry/buildPanelOutline';

const TOUCH_STEP_COUNT = 30;
/** A finger that lifts while moving starts a fling, and Chromium then discards the next tap. */
const HOLD_DURATION_MS = 150;

/** `getTouchPoints` gives the position of each finger as `progress` goes from 0 to 1. */
export async function performTouch(page: Page, getTouchPoints: (progress: number) => Point[]) {
  const client = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / TOUCH_STEP_COUNT),
    });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await performTouch(page, (progress) => [
    {
      x: x + width * (0.1 + 0.8 * progress),
      y: y + height * (0.5 + 0.3 * (1 - progress) * Math.sin(20 * progress)),
    },
  ]);
}
