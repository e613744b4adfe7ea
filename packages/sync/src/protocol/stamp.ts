const DIGITS = 15;

export const stampAt = (ms: number, deviceId: string): string => `${String(ms).padStart(DIGITS, '0')}-${deviceId}`;

export const millisecondsOf = (stamp: string): number => Number(stamp.slice(0, DIGITS));

export const deviceOf = (stamp: string): string => stamp.slice(DIGITS + 1);

/** A copy from a snapshot carries stamp zero, so that it loses to any real edit. */
export const copyStamp = (deviceId: string): string => stampAt(0, deviceId);

export const isCopy = (stamp: string): boolean => millisecondsOf(stamp) === 0;

/** An edit outranks the version that it was made on, whatever the device's clock says. */
export function nextStamp(now: Date, previous: string | undefined, deviceId: string): string {
  const least = previous === undefined ? 1 : millisecondsOf(previous) + 1;
  return stampAt(Math.max(now.getTime(), least), deviceId);
}
