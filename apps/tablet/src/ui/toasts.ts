import { Refusal } from '@airtest/domain';

interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => unknown;
}

interface ToastState {
  toast?: Toast;
  /** A modal covers the page, so it brings a host of its own. The last one mounted shows the toast. */
  hosts: string[];
}

let state: ToastState = { hosts: [] };
const listeners = new Set<() => void>();

export const toastState = (): ToastState => state;

export function changeToasts(change: Partial<ToastState>): void {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

export function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Says what was just done, and offers to take it back. */
export function showToast(message: string, options: Pick<Toast, 'undo'> = {}): void {
  changeToasts({ toast: { message, ...options } });
}

export const dismissToast = (): void => changeToasts({ toast: undefined });

/** For a task that is over. `earlier` is the toast that was showing when it began, which is none of its business. */
export function dismissFailureSince(earlier: Toast | undefined): void {
  if (state.toast?.failed && state.toast !== earlier) dismissToast();
}

/** How SQLite, the browsers and the two phone systems each say it. */
const STORAGE_FULL = /disk is full|no space|not enough space|QuotaExceeded|exceed.* quota/i;

export function messageOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const full = !(error instanceof Refusal) && error instanceof Error && STORAGE_FULL.test(`${error.name} ${message}`);
  return full ? "Not saved. This device's storage is full. Free some space, then try again." : message;
}

export const saveFailure = (error: unknown): string => {
  const message = messageOf(error);
  return error instanceof Refusal || message.startsWith('Not saved') ? message : `Not saved. ${message}`;
};

/** Returns how to withdraw it, for when the same thing is tried again. */
export function showFailure(error: unknown): () => void {
  const toast = { message: messageOf(error), failed: true };
  changeToasts({ toast });
  return () => state.toast === toast && changeToasts({ toast: undefined });
}
