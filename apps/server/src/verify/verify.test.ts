import { reopenTest } from '@airtest/domain';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { airtest } from '../testing/command';
import { openOffice, pushWrites, sha256 } from '../testing/records';

let server: TestServer;
let admin;
let office: Awaited<ReturnType<typeof openOffice>>;
let folder: string;

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.addConsultancy();
  office = await openOffice(admin);
  folder = await mkdtemp(path.join(tmpdir(), 'airtest-verify-'));
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const pdfOf = ({ number }) => `%PDF ${number}`;

async function pageOf(reportId: string) {
  const { status, bytes, headers } = await server.anyone.get(`/verify/${reportId}`);
  return { status, headers, html: bytes.toString(), title: /<strong>(.+?)<\/strong>/.exec(bytes.toString())?.[1] };
}

const dropped = async (pdf: string, reportId = '') =>
  (await server.anyone.get(`/api/verify/${sha256(pdf)}?report=${reportId}`)).body;

async function command(pdf: string) {
  const file = path.join(folder, `${randomUUID()}.pdf`);
  await writeFile(file, pdf);
  return airtest(['verify', file], server.storage.env);
}

describe('verifying a certificate', () => {
  it("shows a genuine one's site, date and outcome to anyone, and never a wearer", async () => {
    const test = await office.complete('personal', { startsAt: '2027-01-06T09:00:00.000Z' });
    const report = await office.issue(test);
    const { status, html, title, headers } = await pageOf(report.reportId.toUpperCase());
    expect([status, title]).toEqual([200, 'Genuine. Outcome: Pass']);
    for (const shown of ['Sample Primary School', '6 Jan 2027', '>Pass<', report.number]) expect(html).toContain(shown);
    expect(html).not.toContain(test.content.wearers[0].name);
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'; script-src 'sha256-[^ ]+';/);
    expect(await dropped(pdfOf(report), report.reportId)).toMatchObject({ tone: 'good' });
    expect(await command(pdfOf(report))).toMatchObject({ code: 0, stdout: expect.stringContaining(report.number) });
  });

  it('does not show a genuine failure in the colour of a pass', async () => {
    const test = await office.complete('leak');
    test.sample({ fibres: '60' });
    const { html, title } = await pageOf((await office.issue(test.sign())).reportId);
    expect(title).toBe('Genuine. Outcome: Fail');
    expect(html).toContain('class="banner bad"');
  });

  it('says that an unknown one should not be relied on', async () => {
    for (const id of [randomUUID(), 'nonsense']) {
      const { status, title, html } = await pageOf(id);
      expect([status, title]).toEqual([404, 'No such certificate is held']);
      expect(html).toContain('should not be relied on until it is');
    }
  });

  it("refuses an altered file, a missing one, and another certificate's", async () => {
    const [first, second] = [
      await office.issue(await office.complete('leak')),
      await office.issue(await office.complete('leak')),
    ];
    expect(await dropped(`${pdfOf(first)} `)).toMatchObject({ tone: 'bad', title: 'This file does not match' });
    expect(await dropped(pdfOf(second), first.reportId)).toMatchObject({
      title: 'This file is a different certificate',
    });
    expect(await command(`${pdfOf(first)} `)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining('does not match'),
    });
    const missing = await airtest(['verify', path.join(folder, 'none.pdf')], server.storage.env);
    expect(missing).toMatchObject({ code: 1, stderr: expect.stringContaining('none.pdf') });
  });

  it('leads from a replaced one to its latest amendment', async () => {
    const test = await office.complete('reassurance');
    const reports = [await office.issue(test)];
    for (const tempC of ['8', '9']) {
      test.open(reopenTest([reports.at(-1)], 'Mistyped'));
      reports.push(await office.issue(test.setUp({ tempC }).sign()));
    }
    const { title, html } = await pageOf(reports[0].reportId);
    expect(title).toBe('Replaced');
    expect(html).toContain(`href="/verify/${reports[2].reportId}"`);
    expect((await command(pdfOf(reports[0]))).code).toBe(1);
    expect((await pageOf(reports[2].reportId)).title).toBe('Genuine. Outcome: Pass');
  });

  it('holds both under review when two tablets finalised one test', async () => {
    const test = await office.complete('leak');
    const first = await office.issue(test);
    test.reports.length = 0;
    const second = await office.issue(test);
    for (const { reportId } of [first, second]) expect((await pageOf(reportId)).title).toBe('Under review');
    expect((await command(pdfOf(first))).code).toBe(1);
  });

  it('holds one under review whose stored count no longer gives its result', async () => {
    const report = await office.issue(await office.complete('leak'));
    const id = `${report.snapshot.content.id}/report/${report.reportId}`;
    const { db } = server.deps.database;
    const { body } = await db.selectFrom('records').select('body').where('id', '=', id).executeTakeFirstOrThrow();
    await db
      .updateTable('versions')
      .set({ body: body.replace('"fibres":"3.5"', '"fibres":"90"') })
      .where('id', '=', id)
      .execute();
    expect((await pageOf(report.reportId)).title).toBe('Under review');
    expect((await command(pdfOf(report))).code).toBe(1);
  });

  it("keeps a certificate's address its own when another consultancy uses the same id", async () => {
    const report = await office.issue(await office.complete('leak'));
    server.passMinutes(1);
    const rivalAdmin = await server.addConsultancy({ consultancyName: 'Sample Rival' });
    const test = await (await openOffice(rivalAdmin)).complete('leak', { siteName: 'Elsewhere' });
    test.actor.newId = () => report.reportId;
    await test.finalise(async () => `${test.content.id}/${sha256(pdfOf(report))}.pdf`);
    await pushWrites(rivalAdmin, test.writes);
    expect((await pageOf(report.reportId)).html).not.toContain('Elsewhere');
    expect((await dropped(pdfOf(report))).message).toContain('Sample Consultancy issued');
  });

  it('F6: shows markup in a site name as text', async () => {
    const report = await office.issue(await office.complete('leak', { siteName: 'A&B <North> Ltd =1+1' }));
    expect((await pageOf(report.reportId)).html).toContain('A&amp;B &lt;North&gt; Ltd =1+1');
  });
});
