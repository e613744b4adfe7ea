export { loadEngine, missingGlyphs, renderSnapshot } from './load-engine';
export { PdfPage, PdfViewer } from './pdf-viewer';
export { usePdf } from './use-pdf';
export { ZoomButtons } from './zoom';
