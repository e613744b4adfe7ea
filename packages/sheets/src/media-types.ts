export const CSV_TYPE = 'text/csv; charset=utf-8';
export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
