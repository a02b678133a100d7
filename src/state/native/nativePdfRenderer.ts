import { type FilePrintOptions, type FilePrintResult, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createSerialQueue } from '../../utils/async/createSerialQueue';
import type { PageSetup } from '../../utils/documents/getPageSetup';
import type { PdfRenderer } from '../services/documentServices';
import { toFilePath } from './filePaths';
import { deleteCachedPath, nativeFileStore } from './nativeFileStore';

const RENDER_TIMEOUT_MS = 120_000;

// Each render holds a WebView with every embedded photo in memory.
const renderQueue = createSerialQueue();

/** Android takes margins only from CSS, and iOS only from the `margins` option. */
function buildPrintOptions(html: string, pageSetup: PageSetup): FilePrintOptions {
  const { widthPt: width, heightPt: height, marginPt } = pageSetup;
  if (Platform.OS === 'android') {
    const pageStyle = `<style>@page { margin: ${marginPt}pt; }</style>`;
    // textZoom keeps the system font scale out of the document.
    return { html: html.replace('</head>', `${pageStyle}</head>`), width, height, textZoom: 100 };
  }
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  return { html, width, height, margins };
}

/** `printToFileAsync` never settles when the system terminates its WebView. */
function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const nativePdfRenderer: PdfRenderer = {
  renderPdf: async ({ html, pageSetup, outputPath }) => {
    const options = buildPrintOptions(html, pageSetup);
    const { uri } = await renderQueue.enqueueTask(() => printWithTimeout(options));
    const cachedPath = toFilePath(uri);
    try {
      await nativeFileStore.moveFile(cachedPath, outputPath);
    } finally {
      await deleteCachedPath(cachedPath);
    }
  },
};
