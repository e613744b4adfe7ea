import { addDays, parseDay, type Day } from '@airtest/domain';

const EXCEL_DAY_ZERO = '1899-12-30';
/** A date that lost its format is a count of days. These are the years 1982 to 2091. */
const DAY_COUNT = /^[3-6]\d{4}(\.0+)?$/;
const TIME_OF_DAY = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?$/;

export function sheetDay(text: string, field: string): Day {
  return DAY_COUNT.test(text) ? addDays(EXCEL_DAY_ZERO, Number(text)) : parseDay(text.replace(TIME_OF_DAY, ''), field);
}
