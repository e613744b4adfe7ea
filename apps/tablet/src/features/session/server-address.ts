import { Refusal } from '@airtest/domain';

const FIELD = 'server';
const ADDRESS = /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*(?::\d{1,5})?)(?:[/?#].*)?$/;

/**
 * The server's origin, from its name or from any link to it. The origin also names the user's work on the device, so
 * every way of typing one server has to give the same text.
 */
export function parseServerAddress(typed: string, { allowHttp }: { allowHttp: boolean }): string {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) throw new Refusal('Enter the address that your office gave you, such as airtest.example.com.', FIELD);
  if (scheme === 'http' && !allowHttp)
    throw new Refusal('Use an https:// address. Over http:// others could read your password.', FIELD);
  return `${scheme}://${host.replace(scheme === 'https' ? /:443$/ : /:80$/, '')}`;
}
