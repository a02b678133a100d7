import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import type { Plugin } from 'vite';
import type { PageSetup } from '../../src/utils/documents/getPageSetup';
import { getChromiumLaunchOptions } from './chromium.mts';

type PdfRequest = { html: string; pageSetup: PageSetup };

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

async function renderPdf({ html, pageSetup }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const margin = formatInches(pageSetup.marginPt);
    return await page.pdf({
      width: formatInches(pageSetup.widthPt),
      height: formatInches(pageSetup.heightPt),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const pdfBytes = await renderPdf((await json(request)) as PdfRequest);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
  } catch (error) {
    console.error(error);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** `POST /render-pdf` stands in for the phone's print engine. */
export function createPdfEndpointPlugin(): Plugin {
  return {
    name: 'pdf-endpoint',
    configureServer: (server) => void server.middlewares.use('/render-pdf', handleRequest),
    configurePreviewServer: (server) => void server.middlewares.use('/render-pdf', handleRequest),
  };
}
