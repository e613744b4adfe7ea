import { requiredInk } from '../actions/signing';
import { defined, optionalText, requiredText } from '../actions/typed-text';
import { TEST_TYPES, type Method, type TestType } from '../records/kinds';
import type { Consultancy, Ink, Profile, WithId } from '../records/types';
import { Refusal, type Write } from '../records/writes';
import { joined } from '../words';

interface TypedConsultancy {
  name: string;
  address: string;
  phone: string;
  email: string;
  accreditationNo: string;
  publicUrl: string;
  accreditedTypes: TestType[];
  method: Method;
  eightyPercentRule: boolean;
}

export function typedConsultancy(consultancy: Consultancy): TypedConsultancy {
  const { name, address = '', phone = '', email = '', accreditationNo = '', publicUrl = '' } = consultancy;
  const { accreditedTypes = [], method, eightyPercentRule } = consultancy;
  return { name, address, phone, email, accreditationNo, publicUrl, accreditedTypes, method, eightyPercentRule };
}

/** Names what every certificate must say of its issuer and has not been entered, or is empty when nothing is lacking. */
export const lackingDetails = ({ address, accreditationNo }: Consultancy): string =>
  joined([!address && 'address', !accreditationNo && 'accreditation number'], ' and ');

const ORIGIN = /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?(?::\d{1,5})?)\/?$/;

/** The server answers at the root of its address, so a path would print codes that lead nowhere. */
function readPublicUrl(text: string | undefined): string | undefined {
  if (!text) return undefined;
  const [, scheme = 'https', host] = ORIGIN.exec(text.toLowerCase()) ?? [];
  if (!host)
    throw new Refusal(
      "Enter the server's address with nothing after it, such as https://reports.example.com.",
      'publicUrl',
    );
  return `${scheme}://${host}`;
}

export function saveConsultancy({ id, ...before }: WithId<Consultancy>, typed: TypedConsultancy): Write<'consultancy'> {
  const after = {
    name: requiredText(typed.name, 'name', "Enter the consultancy's name."),
    address: optionalText(typed.address, 'address', 'long'),
    phone: optionalText(typed.phone, 'phone'),
    email: optionalText(typed.email, 'email'),
    accreditationNo: optionalText(typed.accreditationNo, 'accreditationNo'),
    accreditedTypes: TEST_TYPES.filter((type) => typed.accreditedTypes.includes(type)),
    method: typed.method,
    eightyPercentRule: typed.eightyPercentRule,
    publicUrl: readPublicUrl(optionalText(typed.publicUrl, 'publicUrl')),
  };
  if (after.email && !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(after.email))
    throw new Refusal('Enter an e-mail address, such as office@example.com.', 'email');
  if (after.accreditedTypes.length > 0 && !after.accreditationNo)
    throw new Refusal('Enter the number, or untick every type of test below.', 'accreditationNo');
  return { type: 'consultancy', id, data: defined({ ...before, ...after }) };
}

export function setProfileText(
  userId: string,
  profile: Profile,
  field: 'jobTitle' | 'phone',
  typed: string,
): Write<'profile'> {
  const data = defined({ ...profile, [field]: optionalText(typed, field) });
  return { type: 'profile', id: userId, data };
}

/** `undefined` removes it. */
export function setSignatureOnFile(userId: string, profile: Profile, ink: Ink | undefined): Write<'profile'> {
  return { type: 'profile', id: userId, data: defined({ ...profile, signature: ink && requiredInk(ink) }) };
}
