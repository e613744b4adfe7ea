import { expect, onTestFinished, test } from 'vitest';
import { ROUTES } from './routes';
import { startTestServer } from './testing';

test('the document describes every route, and the copy in the manual is up to date', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { body: document } = await server.anyone.get('/api/openapi.json');
  expect(Object.values(document.paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
  await expect(`${JSON.stringify(document, null, 1)}\n`).toMatchFileSnapshot('../../../docs/openapi.json');
});

test('every route refuses whoever its document says that it does', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const analyst = await server.addUser(await server.addConsultancy());
  for (const { method, path, access } of ROUTES.filter((route) => route.access !== 'public')) {
    const address = path.replace(/:\w+(\{.*\})?/g, analyst.user.id);
    expect((await server.anyone.call(method, address)).status, path).toBe(401);
    if (access === 'admin') expect((await analyst.call(method, address)).status, path).toBe(403);
  }
});
