import { UUID_PATTERN } from '@airtest/domain/schemas';
import { type } from 'arktype';
import type { Context } from 'hono';
import { fail } from '../errors';
import { defineRoute } from '../http/route';
import { lookUp } from './look-up';
import { verificationPage } from './page';
import { POLICY } from './page-assets';
import { fileAnswer } from './wording';

async function pageReply(c: Context, asked?: Parameters<typeof verificationPage>[0]): Promise<Response> {
  return c.html(await verificationPage(asked), asked && !asked.held ? 404 : 200, { 'Content-Security-Policy': POLICY });
}

const filePage = defineRoute({
  method: 'GET',
  path: '/verify',
  access: 'public',
  summary: 'A page that checks the PDF of any certificate',
  produces: ['text/html'],
  handle: ({ c }) => pageReply(c),
});

const certificatePage = defineRoute({
  method: 'GET',
  path: '/verify/:reportId',
  access: 'public',
  summary: "The page behind a certificate's QR code. It is a 404 when no such certificate is held",
  produces: ['text/html'],
  async handle({ deps, param, c }) {
    // The address may have been typed from paper.
    const id = param('reportId').trim().toLowerCase();
    const held = UUID_PATTERN.test(id) ? await deps.database.read((db) => lookUp(db, 'reportId', id)) : undefined;
    return pageReply(c, { held });
  },
});

const checkFile = defineRoute({
  method: 'GET',
  path: '/api/verify/:sha256',
  access: 'public',
  summary: 'Whether a certificate in force has a PDF with this hash, and is the report expected',
  query: type({ 'report?': 'string' }),
  reply: type({ tone: "'good' | 'caution' | 'bad' | 'plain'", title: 'string', message: 'string' }),
  async handle({ deps, param, query }) {
    const sha256 = param('sha256');
    if (!/^[0-9a-f]{64}$/.test(sha256)) fail('invalid', { message: 'A SHA-256 hash is 64 hexadecimal digits.' });
    return fileAnswer(await deps.database.read((db) => lookUp(db, 'pdfSha256', sha256)), query.report);
  },
});

export const verifyRoutes = [filePage, certificatePage, checkFile];
