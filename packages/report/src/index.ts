export { renderCalculationRecord } from './calculation-record';
export type { FontFile, ReadFont } from './fonts';
export { inspectPaper } from './pdf/paper';
export { missingGlyphs, renderCertificate, type RenderOptions } from './render';
