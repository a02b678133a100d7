import type { Page } from '@playwright/test';

type Counters = { frameCount: number; lastFrameDrawCount: number; reactCommitCount: number };

declare const sceneCounters: Counters;

/** Counts WebGL frames, draw calls and React commits. Call it before the page loads. */
export function installCounters(page: Page) {
  return page.addInitScript(() => {
    const counters: Counters = { frameCount: 0, lastFrameDrawCount: 0, reactCommitCount: 0 };

    function observeCalls(name: 'clear' | 'drawArrays' | 'drawElements', onCall: () => void) {
      const prototype = WebGL2RenderingContext.prototype;
      const observedMethod = new Proxy(prototype[name], {
        apply(method, context, parameters) {
          onCall();
          return Reflect.apply(method, context, parameters);
        },
      });
      Object.assign(prototype, { [name]: observedMethod });
    }

    observeCalls('clear', () => {
      counters.frameCount += 1;
      counters.lastFrameDrawCount = 0;
    });
    observeCalls('drawArrays', () => (counters.lastFrameDrawCount += 1));
    observeCalls('drawElements', () => (counters.lastFrameDrawCount += 1));
    Object.assign(window, {
      sceneCounters: counters,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (counters.reactCommitCount += 1),
      },
    });
  });
}

/** Waits for 20 animation frames first, so that pending draws and commits are included. */
export function readCounters(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 20; frame += 1) await new Promise(requestAnimationFrame);
    return sceneCounters;
  });
}

/** The number of canvas pixels that are mostly `color`, and their centroid on the page. */
export async function findPixels(page: Page, color: 'red' | 'green') {
  const canvas = page.locator('canvas');
  const png = new Uint8Array(await canvas.screenshot({ scale: 'css' }));
  return canvas.evaluate(
    async (element, { png, color }) => {
      const image = await createImageBitmap(new Blob([png]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const sum = { count: 0, x: 0, y: 0 };
      for (let index = 0; index < image.width * image.height; index += 1) {
        const [red, green, blue] = data.subarray(index * 4, index * 4 + 3);
        const excess = color === 'red' ? red - Math.max(green, blue) : green - Math.max(red, blue);
        if (excess < 40) continue;
        sum.count += 1;
        sum.x += index % image.width;
        sum.y += Math.floor(index / image.width);
      }
      const { left, top } = element.getBoundingClientRect();
      return {
        count: sum.count,
        center: { x: left + sum.x / sum.count, y: top + sum.y / sum.count },
      };
    },
    { png, color },
  );
}
