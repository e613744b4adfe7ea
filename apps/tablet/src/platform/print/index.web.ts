import { shareFile } from '../share';
import type { PrintPdf } from './types';

const PDF = 'application/pdf';

/** The dialogue never says when it has closed, so its frame stays until the next one. */
let frame: HTMLIFrameElement | undefined;

export const printPdf: PrintPdf = async ({ name, bytes }) => {
  // A tablet's browser prints a framed PDF in part or not at all. Its share sheet has Print.
  if (!navigator.pdfViewerEnabled || matchMedia('(pointer: coarse)').matches)
    return shareFile({ name, mimeType: PDF, bytes });

  if (frame) URL.revokeObjectURL(frame.src);
  frame?.remove();
  frame = document.createElement('iframe');
  frame.hidden = true;
  frame.title = name;
  frame.src = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: PDF }));
  const loaded = new Promise((resolve) => frame?.addEventListener('load', resolve, { once: true }));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.print();
};
