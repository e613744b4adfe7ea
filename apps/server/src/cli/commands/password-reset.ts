import { Refusal } from '@airtest/domain';
import { NewPassword } from '@airtest/sync/api';
import { setPassword } from '../../accounts/accounts';
import { hashPassword } from '../../auth/secrets';
import { validated } from '../../http/input';
import { newPassword } from '../password';
import { withDeps } from '../with-deps';

export async function passwordReset(options: { email: string }): Promise<void> {
  const email = options.email.trim().toLowerCase();
  await withDeps(async ({ database }) => {
    const account = await database.db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
    if (!account) throw new Refusal(`Nobody on this server has the address ${email}.`);
    if (!account.active) throw new Refusal(`${email} has been deactivated. An admin can make them active again.`);
    const passwordHash = await hashPassword(validated(NewPassword, await newPassword()));
    await database.write(async (tx) => {
      await setPassword(tx, account.id, passwordHash);
      // Whoever forgot the password has probably just been throttled for guessing it.
      await tx.deleteFrom('signInFailures').execute();
    });
  });
  console.log(`Changed the password of ${email} and signed out their devices.`);
}
