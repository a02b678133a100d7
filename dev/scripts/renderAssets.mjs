// Renders each SVG in assets/ to the PNG that app.json references.
import { chromium } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const IMAGE_SIZE_PX = 1024;
const assetsUrl = new URL('../../assets/', import.meta.url);

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
for (const svgName of readdirSync(assetsUrl).filter((name) => name.endsWith('.svg'))) {
  await page.goto(new URL(svgName, assetsUrl).href);
  const pngPath = fileURLToPath(new URL(svgName.replace(/svg$/, 'png'), assetsUrl));
  await page.screenshot({ path: pngPath, omitBackground: true });
}
await browser.close();
