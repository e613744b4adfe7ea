import type { Found, readPdf } from './read-pdf';

type Page = Awaited<ReturnType<typeof readPdf>>['pages'][number];

const SLACK_PT = 0.3;

const overlap = (a: Found, b: Found) =>
  Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x) > SLACK_PT &&
  Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y) > SLACK_PT;

/** Whatever on a page runs into its edge, or into something else. */
export function collisions({ w, h, runs, images }: Page): string[] {
  const things = [...runs.filter(({ level }) => level), ...images.map((image) => ({ ...image, text: 'a picture' }))];
  return things.flatMap((thing, i) => [
    ...(thing.x < 10 || thing.y < 10 || thing.x + thing.w > w - 10 || thing.y + thing.h > h - 10
      ? [`${thing.text} is cut off`]
      : []),
    ...things
      .slice(i + 1)
      .filter((other) => overlap(thing, other))
      .map((other) => `${thing.text} overlaps ${other.text}`),
  ]);
}

/** The words within a box, or within the same box `down` the page. */
export const textIn = ({ runs }: Page, box: Found, down = 0) =>
  runs
    .filter(({ x, y, w }) => x >= box.x && x + w <= box.x + box.w && y >= box.y + down && y < box.y + box.h + down)
    .map(({ text }) => text)
    .join(' ');
