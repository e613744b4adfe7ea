export { renderCalculationRecord } from './calculation-record';
export type { FontFile, ReadFont } from './fonts';
export { formItems, type FormItem } from './form/catalogue';
export { inspectPaper, paperOfPng } from './pdf/paper';
export { missingGlyphs, renderCertificate, type RenderOptions } from './render';
