import { readFileSync } from 'node:fs';

/** The text of a real PDF, and the number of images that it draws. */
export async function readPdf(path: string) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(readFileSync(path)), verbosity: 0 }).promise;
  const words: string[] = [];
  let imageCount = 0;

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    words.push(...items.map((item) => ('str' in item ? item.str : '')));
    const { fnArray: operators } = await page.getOperatorList();
    imageCount += operators.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  return { text: words.join(' ').replace(/\s+/g, ' '), imageCount };
}
