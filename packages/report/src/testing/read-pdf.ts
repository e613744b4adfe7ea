import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface Found {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** What another program finds in a PDF: each page's size, words and pictures, measured from its top left. */
export async function readPdf(bytes: Uint8Array, { pictures = false } = {}) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const view = page.getViewport({ scale: 1 });
    const runs = (await page.getTextContent({ disableNormalization: true })).items.flatMap((item) => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const [, slope, , , x, y] = Util.transform(view.transform, item.transform);
      return [
        {
          text: item.str,
          x,
          y: y - item.height * 0.7,
          w: item.width,
          h: item.height * 0.8,
          level: Math.abs(slope) < 0.01,
        },
      ];
    });
    const images: Found[] = [];
    if (pictures) {
      const { fnArray, argsArray } = await page.getOperatorList();
      const stack = [view.transform];
      for (const [i, operator] of fnArray.entries()) {
        const matrix = stack.at(-1)!;
        const [w = 0, , , h = 0, x = 0, y = 0] = matrix;
        if (operator === OPS.save) stack.push(matrix);
        if (operator === OPS.restore) stack.pop();
        if (operator === OPS.transform) stack[stack.length - 1] = Util.transform(matrix, argsArray[i]);
        if (operator === OPS.paintImageXObject) images.push({ x, y: y + h, w, h: -h });
      }
    }
    const links = (await page.getAnnotations()).map(({ url }) => url);
    pages.push({ w: view.width, h: view.height, runs, images, links, text: runs.map(({ text }) => text).join(' ') });
  }
  const attached = (await pdf.getAttachments())?.['results.json']?.content;
  const archival = (await pdf.getMetadata()).metadata?.get('pdfaid:part') === '3';
  await pdf.destroy();
  return {
    pages,
    text: pages.map(({ text }) => text).join(' '),
    results: JSON.parse(new TextDecoder().decode(attached)),
    archival,
  };
}
