import type { Margins, Typeface } from '@airtest/domain';
import type { Certificate, Verdict } from '../../content/certificate';
import type { Design } from '../design';
import type { Item, Stack } from '../items';

/** Who issued the certificate, in the lines that a masthead prints. */
export interface Issuer {
  name: string;
  address: string;
  contact: string;
  accreditation: string;
}

/** What makes one layout differ from another. `width` is what the accreditation mark or the QR code leaves. */
export interface Theme {
  typeface: Typeface;
  marginsMm: Margins;
  photosAcross: number;
  /** Tables and answers have hairlines between rows, rules above and below, or a box round every cell. */
  ruling: 'hairlines' | 'open' | 'boxes';
  /** Short facts have their label above them or beside them. */
  labels: 'above' | 'beside';
  /** How far the QR code sits in from the right margin. */
  codeInset: number;
  /** Drawn on every page that has no letterhead. */
  ornament(design: Design): Item[];
  masthead(design: Design, issuer: Issuer): Stack;
  title(design: Design, certificate: Certificate, width: number): Stack;
  verdict(design: Design, verdict: Verdict, width: number): Stack;
  heading(design: Design, text: string, number: number): Stack;
}
