import { onReconnect } from '../network';
import type { AppCopy, Updates } from './types';

const listeners = new Set<() => void>();
let state: AppCopy = 'current';
let registration: ServiceWorkerRegistration | undefined;

function publish(next: AppCopy): void {
  state = next;
  listeners.forEach((listener) => listener());
}

function review(): void {
  if (registration?.active) publish(registration.waiting ? 'updateReady' : 'current');
  else publish(registration?.installing || registration?.waiting ? 'saving' : 'unsaved');
}

function followInstall(): void {
  registration?.installing?.addEventListener('statechange', review);
  review();
}

async function check(): Promise<void> {
  const { serviceWorker } = navigator;
  // Either call fails with no network. The copy that is held is still good, and `review` says if there is none.
  registration = await serviceWorker.register('/sw.js').catch(() => serviceWorker.getRegistration());
  registration?.addEventListener('updatefound', followInstall);
  followInstall();
  await registration?.update().catch(review);
}

export const updates: Updates = {
  start() {
    if (__DEV__) return;
    if (!navigator.serviceWorker) return publish('unsaved');
    void check();
    onReconnect(() => void check());
    document.addEventListener('visibilitychange', () => document.hidden || void check());
  },
  state: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  restart() {
    const waiting = registration?.waiting;
    if (!waiting) return location.reload();
    waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  },
};
