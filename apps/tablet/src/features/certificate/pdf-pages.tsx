'use dom';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { openPdf, type PdfSource } from './open-pdf';
import { PdfSheet, Waiting } from './pdf-sheet';

const WIDEST_PX = 900;
const GAP_PX = 12;

interface PdfPagesProps extends PdfSource {
  label: string;
  zoom: number;
  /** Shows this page alone, from 1, filling the width. */
  only?: number;
  ground: string;
  ink: string;
  dom?: DOMProps;
}

export default function PdfPages({ label, zoom, only, ground, ink, ...source }: PdfPagesProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [failure, setFailure] = useState<unknown>();
  const [room, setRoom] = useState(0);
  const open = useEffectEvent(() => openPdf(source));

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setRoom(entry!.contentRect.width));
    observer.observe(scroller.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const task = open();
    let opening = true;
    const show = (opened: PDFDocumentProxy): void => {
      opening = false;
      setFailure(undefined);
      setPdf(opened);
    };
    task.promise.then(show, (error: unknown) => opening && setFailure(error));
    return () => {
      if (opening) void task.destroy();
      opening = false;
    };
  }, [source.version]);

  useEffect(() => () => void pdf?.destroy(), [pdf]);

  const numbers = only ? [only] : Array.from({ length: pdf?.numPages ?? 0 }, (_, i) => i + 1);
  const width = only ? room : Math.min(room, WIDEST_PX) * zoom;
  const scrolling = { overflowX: 'auto', overflowY: 'scroll', padding: GAP_PX, gap: GAP_PX } as const;
  return (
    <div
      ref={scroller}
      {...(!only && { role: 'region', 'aria-label': label, tabIndex: 0 })}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        background: ground,
        outlineOffset: -2,
        ...(only ? { overflow: 'hidden' } : scrolling),
      }}
    >
      {failure !== undefined && (
        <p role="alert" style={{ color: ink, font: '17px system-ui', textAlign: 'center' }}>
          This PDF could not be shown. {failure instanceof Error && failure.message}
        </p>
      )}
      {!pdf && failure === undefined && <Waiting words="Opening the PDF" ink={ink} />}
      {pdf &&
        room > 0 &&
        numbers.map((number) => (
          <PdfSheet key={number} pdf={pdf} number={number} width={width} scroller={scroller} onError={setFailure} />
        ))}
    </div>
  );
}
