import type { PushReply } from '@airtest/sync';
import type { Deps } from '../deps';
import type { Session } from '../http/route';
import { readChange, type Arrival } from './arrival';
import { requireKnownHead } from './counter';
import { Ledger } from './ledger';

interface Push {
  seen?: string | null;
  changes: unknown[];
  resend?: boolean;
}

/**
 * Every change that the reply does not list as rejected is on disk before the reply is made. `author` is whose work it
 * must be: the caller's own, unless an admin is loading a colleague's.
 */
export async function push(
  deps: Deps,
  { consultancyId, userId, role }: Session,
  { seen, changes, resend }: Push,
  author = { id: userId, role },
): Promise<PushReply> {
  const receivedAt = deps.now().toISOString();
  const read = changes.map(readChange);
  const arrivals = read
    .filter((change) => 'version' in change)
    .map(({ version, body }): Arrival => ({
      version,
      body,
      userId,
      receivedAt,
      rights: author.role,
      authorId: author.id,
      holdIfRefused: resend,
    }));

  return deps.database.write(async (tx) => {
    const ledger = await Ledger.open(tx, deps, consultancyId);
    await requireKnownHead(tx, consultancyId, seen);
    const { conflicts, current, rejected } = await ledger.enter(arrivals);
    const { head, seq } = await ledger.close();
    return {
      head,
      serverTime: deps.now().toISOString(),
      conflicts,
      current,
      rejected: [...read.filter((change) => 'code' in change), ...rejected],
      ...(ledger.onlyAsGiven && { skip: { from: String(ledger.start.seq), to: String(seq) } }),
    };
  });
}
