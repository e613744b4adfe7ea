import { expect } from '@playwright/test';
import { button } from './office';
import { downloaded } from './pdf';
import type { Tablet } from './tablet';

/** Lets the tablet finish its first sync, cuts the network, and opens a test's Report step from cold. */
export async function openReportOffline(tablet: Tablet, testId: string) {
  await expect(button(tablet.page, /^Sync status: Synced/)).toBeVisible();
  await tablet.goOffline();
  await tablet.page.goto(`/test/${testId}?step=report`);
}

export async function issueOffline(tablet: Tablet, testId: string) {
  await openReportOffline(tablet, testId);
  const { page } = tablet;
  await button(page, 'Generate PDF').click();
  await button(page, 'Finalise as pass').click();
  await button(page, 'Finalise and issue').click();
  const { name, bytes } = await downloaded(page, () => button(page, 'Share').click());
  return { bytes, number: name.split(' ')[0]! };
}
