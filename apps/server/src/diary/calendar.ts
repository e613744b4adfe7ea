import { endOfVisit, TEST_TYPE_NAMES, type Appointment, type SyncRecord } from '@airtest/domain';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';

const REFRESH_S = 15 * 60;

/** One person's appointments as iCalendar. Times are in UTC, which every calendar turns into its own zone. */
export function writeCalendar(personName: string, appointments: SyncRecord<Appointment>[]): string {
  const calendar = new ICalCalendar({
    name: `Air tests: ${personName}`,
    prodId: '//Air Test//Diary//EN',
    ttl: REFRESH_S,
  });
  for (const { id, editedAt, data } of appointments) {
    const details = {
      Client: data.client,
      'Job number': data.jobNumber,
      'Site contact': data.siteContact,
      Notes: data.notes,
    };
    calendar.createEvent({
      id,
      stamp: new Date(editedAt),
      lastModified: new Date(editedAt),
      start: new Date(data.startsAt),
      end: new Date(endOfVisit(data)),
      // Some calendars show a cancelled event like any other.
      summary: `${data.cancelled ? 'Cancelled: ' : ''}${TEST_TYPE_NAMES[data.testType]}: ${data.siteName}`,
      status: data.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location: data.siteAddress.replace(/\s*\n\s*/g, ', '),
      description: Object.entries(details)
        .flatMap(([name, value]) => (value ? [`${name}: ${value}`] : []))
        .join('\n'),
    });
  }
  return `${calendar.toString()}\r\n`;
}
