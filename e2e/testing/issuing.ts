import { expect } from '@playwright/test';
import { button } from './office';
import type { Tablet } from './tablet';

/** Lets the tablet finish its first sync, cuts the network, and opens a test's Report step from cold. */
export async function openReportOffline(tablet: Tablet, testId: string) {
  await expect(button(tablet.page, /^Sync status: Synced/)).toBeVisible();
  await tablet.goOffline();
  await tablet.page.goto(`/test/${testId}?step=report`);
}
