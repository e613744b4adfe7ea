import { Refusal } from '@airtest/domain';
import password from '@inquirer/password';

/** Never an argument, which the shell's history and other users could read. */
export async function newPassword(): Promise<string> {
  if (process.env.AIRTEST_PASSWORD) return process.env.AIRTEST_PASSWORD;
  if (!process.stdin.isTTY) throw new Refusal('Set AIRTEST_PASSWORD, or run this in a terminal to be asked for it.');
  const typed = await password({ message: 'Password', mask: true });
  if (typed !== (await password({ message: 'Password again', mask: true }))) throw new Refusal('The passwords differ.');
  return typed;
}
