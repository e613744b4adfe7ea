import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { type } from 'arktype';
import { fail } from '../errors';
import { bodyChunks } from '../http/input';
import { type Call, defineRoute } from '../http/route';
import { fileArrived } from '../records/indexing';
import { mayUseMedia, noteUpload } from '../sync';
import { hashChecked, MEDIA_KINDS, type MediaKey, parseKey } from './key';

const PREFIX = '/media/';
const CONTENT_TYPES = Object.values(MEDIA_KINDS).map(({ contentType }) => contentType);

/** The key as it was sent, with nothing decoded, once the caller is known to have the use of it. */
async function permitted(
  { deps, session, c }: Call<'user', undefined, undefined>,
  use: 'read' | 'write',
): Promise<MediaKey & { key: string }> {
  const key = new URL(c.req.url).pathname.slice(PREFIX.length);
  const parts = parseKey(key);
  if (parts.consultancyId !== session.consultancyId) fail('forbidden');
  if (!(await mayUseMedia(deps.database.db, session, parts.ref, use))) fail('forbidden');
  return { ...parts, key };
}

const put = defineRoute({
  method: 'PUT',
  path: `${PREFIX}:key{.+}`,
  access: 'user',
  summary:
    'Store a file as `<consultancyId>/<testId, branding or users>/<sha256>.<jpg, png or pdf>`. 200: already held',
  consumes: CONTENT_TYPES,
  reply: type({ sha256: 'string' }),
  statuses: [201, 200],
  errors: ['bad_key', 'bad_hash', 'forbidden', 'too_large', 'storage_full'],
  async handle(call) {
    const { deps, session, c } = call;
    const { key, ref, sha256, extension } = await permitted(call, 'write');
    const chunks = hashChecked(bodyChunks(c, MEDIA_KINDS[extension].maxBytes), sha256);
    const held = (await deps.media.size(key)) !== undefined;
    // The bytes are checked even so: sending a file earns the right to read it, and knowing its name must not.
    await (held ? finished(Readable.from(chunks).resume()) : deps.media.put(key, chunks));
    await noteUpload(deps.database.db, session, ref);
    await fileArrived(deps.database.db, session.consultancyId, ref);
    return c.json({ sha256 }, held ? 200 : 201);
  },
});

const get = defineRoute({
  method: 'GET',
  path: `${PREFIX}:key{.+}`,
  access: 'user',
  summary: 'Get a file. HEAD says whether it is held',
  produces: CONTENT_TYPES,
  errors: ['bad_key', 'forbidden', 'not_found'],
  async handle(call) {
    const { deps, c } = call;
    const { key, sha256, extension } = await permitted(call, 'read');
    const size = (await deps.media.size(key)) ?? fail('not_found', { message: 'The server does not hold this file.' });
    const body = c.req.method === 'HEAD' ? null : (Readable.toWeb(await deps.media.open(key)) as ReadableStream);
    return new Response(body, {
      headers: {
        'Content-Type': MEDIA_KINDS[extension].contentType,
        'Content-Length': String(size),
        // Whatever the bytes really are, a browser never shows them as a page.
        'Content-Disposition': 'attachment',
        ETag: `"${sha256}"`,
      },
    });
  },
});

export const mediaRoutes = [put, get];
