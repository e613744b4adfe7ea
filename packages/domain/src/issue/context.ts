import type { TestContent } from '../records/content';
import type { TestType } from '../records/kinds';
import { DEFAULT_TEMPLATE, type Template } from '../records/template';
import type { Appointment, Consultancy, Equipment, Report, SyncRecord, User, WithId } from '../records/types';

/** A test and the records around it that its certificate draws on. */
export interface IssueContext {
  content: TestContent;
  appointment: Appointment;
  consultancy: Consultancy;
  templates: WithId<Template>[];
  equipment: WithId<Equipment>[];
  users: WithId<User>[];
  /** The visit's other tests that have not been replaced by an amendment. */
  otherTests: TestContent[];
  /** The visit's reports. An amendment lists what changed since the one it replaces. */
  reports: Report[];
  /** The versions of this test's records that lost a merge and have not been restored. */
  lostEdits: SyncRecord[];
}

export function templateFor(
  { templateByType, templateId }: Consultancy,
  templates: WithId<Template>[],
  testType: TestType,
): Template {
  const byId = (wanted?: string): Template | undefined => templates.find(({ id }) => id === wanted);
  return byId(templateByType?.[testType]) ?? byId(templateId) ?? DEFAULT_TEMPLATE;
}
