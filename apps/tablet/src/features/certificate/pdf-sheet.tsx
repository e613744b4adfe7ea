import type { PDFDocumentProxy, PDFPageProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';

/** Safari refuses larger canvases. */
const MOST_PIXELS = 12_000_000;
const A4_ASPECT = Math.SQRT1_2;
const INK_ON_PAPER = '#565C68';

interface PdfSheetProps {
  pdf: PDFDocumentProxy;
  /** From 1. */
  number: number;
  width: number;
  scroller: RefObject<HTMLElement | null>;
  onError(error: unknown): void;
}

function draw(page: PDFPageProxy, canvas: HTMLCanvasElement, width: number): RenderTask {
  const natural = page.getViewport({ scale: 1 });
  const sharp = (width * Math.max(window.devicePixelRatio, 1.5)) / natural.width;
  const viewport = page.getViewport({
    scale: Math.min(sharp, Math.sqrt(MOST_PIXELS / (natural.width * natural.height))),
  });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  return page.render({ canvas, viewport });
}

/** Near the top, since a page is often taller than the screen. */
export function Waiting({ words, ink }: { words: string; ink: string }): ReactElement {
  return (
    <label style={{ display: 'grid', justifyItems: 'center', gap: 8, padding: 48, color: ink, font: '17px system-ui' }}>
      {words}
      <progress style={{ accentColor: ink }} />
    </label>
  );
}

/** One page, drawn only while it is on screen or nearly so. */
export function PdfSheet({ pdf, number, width, scroller, onError }: PdfSheetProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const paper = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [shown, setShown] = useState({ aspect: A4_ASPECT, text: '' });
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    const watch = { root: scroller.current, rootMargin: '50% 0px' };
    const observer = new IntersectionObserver((entries) => {
      const { isIntersecting } = entries.at(-1)!;
      setNear(isIntersecting);
      if (!isIntersecting) setDrawn(false);
    }, watch);
    observer.observe(frame.current!);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (!near) return paper.current?.replaceChildren();
    let task: RenderTask | undefined;
    let wanted = true;
    const show = async (): Promise<void> => {
      const page = await pdf.getPage(number);
      if (!wanted) return;
      // The old picture stays until the new one is whole, so that a live preview does not flicker.
      const canvas = document.createElement('canvas');
      task = draw(page, canvas, width);
      const [{ items }] = await Promise.all([page.getTextContent(), task.promise]);
      page.cleanup();
      if (!wanted) return;
      paper.current?.replaceChildren(canvas);
      setDrawn(true);
      const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
      setShown({ aspect: canvas.width / canvas.height, text: text.replace(/\s+/g, ' ') });
    };
    show().catch((error: unknown) => wanted && onError(error));
    return () => {
      wanted = false;
      task?.cancel();
    };
  }, [pdf, number, width, near, onError]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      aria-busy={near && !drawn}
      aria-description={shown.text}
      style={{ flex: 'none', width, height: width / shown.aspect, margin: '0 auto', background: '#fff' }}
    >
      {near && !drawn && <Waiting words={`Drawing page ${number}`} ink={INK_ON_PAPER} />}
      <div ref={paper} style={{ height: drawn ? '100%' : 0 }} />
    </div>
  );
}
