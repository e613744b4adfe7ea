export { mayUseMedia, noteUpload } from './access';
export { originalOf } from './certificates';
export { UNFINISHED } from './jobs';
export { writeServerRecords } from './ledger';
export { listReference, parseBody, readJobRecords, readRecord } from './records';
