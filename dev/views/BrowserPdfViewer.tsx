import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewerProps } from '../../src/components/nativeViews/NativeViews';

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfJs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfJs.getDocument(uri).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber}`,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function BrowserPdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const container = containerRef.current;
    renderPages(uri).then(
      (canvases) => container?.replaceChildren(...canvases),
      (error: unknown) => reportError(error),
    );
  }, [uri]);
  return (
    <div
      key={uri}
      ref={containerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={{ flex: '1 1 0', overflowY: 'auto', padding: 8 }}
    />
  );
}
