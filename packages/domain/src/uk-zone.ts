import { FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

const MARCH = 2;
const OCTOBER = 9;

/** 01:00 GMT on the last Sunday of a month of 31 days. */
const clockChangeMs = (year: number, month: number): number =>
  Date.UTC(year, month, 31 - new Date(Date.UTC(year, month, 31)).getUTCDay(), 1);

/**
 * UK clocks, by the Summer Time Order 2002. The platform's own zone takes an eighth of a cold start to load, and this way
 * every tablet agrees with the server. A test holds it to the time zone database, and fails if the law changes.
 */
class UkZone extends Zone {
  override get type(): string {
    return 'uk';
  }

  override get name(): string {
    return 'Europe/London';
  }

  override get isUniversal(): boolean {
    return false;
  }

  override get isValid(): true {
    return true;
  }

  /** Minutes ahead of GMT. */
  override offset(ms: number): number {
    const year = new Date(ms).getUTCFullYear();
    return ms >= clockChangeMs(year, MARCH) && ms < clockChangeMs(year, OCTOBER) ? 60 : 0;
  }

  override offsetName(ms: number): string {
    return this.offset(ms) === 0 ? 'GMT' : 'BST';
  }

  override formatOffset(ms: number, format: ZoneOffsetFormat): string {
    return FixedOffsetZone.instance(this.offset(ms)).formatOffset(ms, format);
  }

  override equals(other: Zone): boolean {
    return other === this;
  }
}

export const UK_ZONE = new UkZone();
