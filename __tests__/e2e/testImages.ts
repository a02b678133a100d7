import type { Page } from '@playwright/test';
import type { PreviewUser } from '../../dev/browser/PreviewUser';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="2250" viewBox="0 0 400 300">
  <pattern id="mesh" width="5" height="5" patternUnits="userSpaceOnUse"><path d="M0 0H5M0 0V5" stroke="#333"/></pattern>
  <rect width="400" height="300" fill="#9CCBE8"/><rect y="190" width="400" height="110" fill="#5E9B57"/>
  <path d="M0 0H400V300H0ZM130 70 210 110 290 90 250 160 270 230 180 180Z" fill="url(#mesh)" fill-rule="evenodd"/>
  <rect width="400" height="300" fill="none" stroke="#33291F" stroke-width="36"/>
</svg>`;

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300" viewBox="0 0 80 50">
  <circle cx="40" cy="20" r="17" fill="#F2A516"/>
  <path d="M4 34q12-10 24 0t24 0 24 0M4 43q12-10 24 0t24 0 24 0" fill="none" stroke="#08566F" stroke-width="4"/>
</svg>`;

async function renderPng(page: Page, svg: string) {
  const base64 = await page.evaluate(async (svgText) => {
    const image = Object.assign(new Image(), {
      src: `data:image/svg+xml,${encodeURIComponent(svgText)}`,
    });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return canvas.toDataURL().split(',')[1];
  }, svg);
  return { name: 'image.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

export async function pickPhotos(user: PreviewUser, photoCount = 1) {
  await user.pickFiles(
    'Choose photos',
    Array(photoCount).fill(await renderPng(user.page, PHOTO_SVG)),
  );
  await user.findControl('button', `Photo ${photoCount} · In quote`).waitFor();
}

export async function pickLogo(user: PreviewUser) {
  await user.pickFiles('Choose logo', await renderPng(user.page, LOGO_SVG));
  await user.findControl('button', 'Remove logo').waitFor();
}
