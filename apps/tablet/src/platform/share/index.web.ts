import { safeFileName } from './file-name';
import type { ShareFile } from './types';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const file = new File([bytes as Uint8Array<ArrayBuffer>], safeFileName(name), { type: mimeType });
  // At a desk a download is what people expect, even where the browser has a share sheet.
  const handheld = matchMedia('(pointer: coarse)').matches;
  if (!handheld || !navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Browsers refuse the sheet once the tap is a few seconds old, as it is after a large file has been fetched.
    if ((error as DOMException).name !== 'AbortError') download(file);
  }
};
