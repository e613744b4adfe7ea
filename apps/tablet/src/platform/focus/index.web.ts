import { useEffect, useState, type KeyboardEvent } from 'react';
import type { Focus } from './types';

const TEXT = 'input, textarea';
const STOP = `${TEXT}, [tabindex="0"]`;
/** A calendar's day is a button, but stands for a value as a field does. */
const FIELD = `${TEXT}, [tabindex="0"]:is([role=radio], [role=combobox], [role=checkbox], [role=switch], [aria-pressed], [role=application])`;

let byTouch = false;
addEventListener('pointerdown', ({ pointerType }) => (byTouch = pointerType !== 'mouse'), true);
// An on-screen keyboard sends keys too, but only to text fields, and never Tab.
addEventListener(
  'keydown',
  ({ key, target }) => (byTouch &&= key !== 'Tab' && (target as Element).matches(TEXT)),
  true,
);

const elementOf = (box: { current: unknown }): HTMLElement | null => box.current as HTMLElement | null;
const first = (within: HTMLElement | null, selector: string): HTMLElement | undefined =>
  within?.querySelector<HTMLElement>(selector) ?? undefined;

export const isByTouch: Focus['isByTouch'] = () => byTouch;

export const focusWithin: Focus['focusWithin'] = (box) => {
  (first(elementOf(box), FIELD) ?? first(elementOf(box), STOP))?.focus();
};

export const drawAttention: Focus['drawAttention'] = (box) => {
  elementOf(box)?.scrollIntoView({ block: 'center' });
  focusWithin(box);
};

export const useEntryFocus: Focus['useEntryFocus'] = (box, { orButton = false } = {}) => {
  useEffect(() => {
    if (byTouch) return;
    // A frame later, because until then the modal beneath takes the focus back.
    const frame = requestAnimationFrame(() => {
      const element = elementOf(box);
      if (!element?.contains(document.activeElement) && (orButton || first(element, FIELD))) focusWithin(box);
    });
    return () => cancelAnimationFrame(frame);
  }, [box, orButton]);
};

export const useReturnFocus: Focus['useReturnFocus'] = () => {
  // Read while rendering, before any field inside has taken the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => void (document.activeElement === document.body && opener?.focus({ preventScroll: true })),
    [opener],
  );
};

export const useScreenFocus: Focus['useScreenFocus'] = (screen) => {
  useEffect(() => {
    const element = elementOf(screen)!;
    let last: HTMLElement | undefined;
    let shown = false;
    const note = ({ target }: FocusEvent): void => void (last = target as HTMLElement);
    // A screen that another covers is kept, with no size.
    const observer = new ResizeObserver(([entry]) => {
      const appeared = !shown;
      shown = entry!.contentRect.width > 0;
      const active = document.activeElement!;
      if (!shown || !appeared || byTouch || (active !== document.body && active.getClientRects().length > 0)) return;
      const title = first(element, 'h1');
      if (title) Object.assign(title, { tabIndex: -1 }).style.outline = 'none';
      (last?.isConnected ? last : title)?.focus({ preventScroll: true });
    });
    observer.observe(element);
    element.addEventListener('focusin', note);
    return () => {
      observer.disconnect();
      element.removeEventListener('focusin', note);
    };
  }, [screen]);
};

export const useScrollerStop: Focus['useScrollerStop'] = (scroller, present = true) => {
  useEffect(() => {
    const element = elementOf(scroller);
    if (!present || !element) return;
    const update = (): void => void (element.tabIndex = first(element, STOP) ? -1 : 0);
    const observer = new MutationObserver(update);
    observer.observe(element, { childList: true, subtree: true });
    update();
    return () => observer.disconnect();
  }, [scroller, present]);
};

/**
 * react-native-web selects on a timer, as Safari needs. On a busy device the first key comes sooner than that, and the
 * second then replaces it: 41 fibres become 1.
 */
export const useSelectOnFocus: Focus['useSelectOnFocus'] = (input, wanted) => {
  useEffect(() => {
    if (!wanted) return;
    const element = input.current as HTMLInputElement;
    let timer: ReturnType<typeof setTimeout>;
    const cancel = (): void => clearTimeout(timer);
    const select = (): void => {
      element.select();
      timer = setTimeout(() => element.select());
    };
    const listening = new AbortController();
    element.addEventListener('focus', select, { signal: listening.signal });
    for (const type of ['input', 'blur']) element.addEventListener(type, cancel, { signal: listening.signal });
    return () => {
      cancel();
      listening.abort();
    };
  }, [input, wanted]);
  return {};
};

/** An arrow moves without choosing, because a choice is saved at once, and may fail a stage or close a sheet. */
export const arrowGroup: Focus['arrowGroup'] = (perRow = 1) => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -perRow, ArrowDown: perRow }[event.key];
    if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    const members = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex]')];
    members.at((members.indexOf(event.target as HTMLElement) + step) % members.length)?.focus();
  },
});

export const arrowMember: Focus['arrowMember'] = (isStop) => ({ tabIndex: isStop ? 0 : -1 });
