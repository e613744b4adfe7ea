import { TEST_TYPES, type Method, type TestType } from '../records/kinds';
import { typedText } from '../records/typed-text';
import type { Consultancy, Profile, WithId } from '../records/types';
import { Refusal, type Write } from '../records/writes';

export const CONSULTANCY_TEXT_MAX = {
  name: 200,
  address: 500,
  phone: 60,
  email: 200,
  accreditationNo: 60,
  publicUrl: 200,
} as const;
export const PROFILE_TEXT_MAX = { jobTitle: 100, phone: 60 } as const;

export interface TypedConsultancy extends Record<keyof typeof CONSULTANCY_TEXT_MAX, string> {
  accreditedTypes: TestType[];
  method: Method;
  eightyPercentRule: boolean;
}

export function typedConsultancy(consultancy: Consultancy): TypedConsultancy {
  const { name, address = '', phone = '', email = '', accreditationNo = '', publicUrl = '' } = consultancy;
  const { accreditedTypes = [], method, eightyPercentRule } = consultancy;
  return { name, address, phone, email, accreditationNo, publicUrl, accreditedTypes, method, eightyPercentRule };
}

const ORIGIN = /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?(?::\d{1,5})?)\/?$/;

/** The server answers at the root of its address, so a path would print codes that lead nowhere. */
function readPublicUrl(text: string): string {
  if (!text) return '';
  const [, scheme = 'https', host] = ORIGIN.exec(text.toLowerCase()) ?? [];
  if (!host)
    throw new Refusal(
      "Enter the server's address with nothing after it, such as https://reports.example.com.",
      'publicUrl',
    );
  return `${scheme}://${host}`;
}

const withoutBlanks = <T extends object>(data: T): T =>
  Object.fromEntries(Object.entries(data).filter(([, value]) => value !== '')) as T;

export function saveConsultancy({ id, ...before }: WithId<Consultancy>, typed: TypedConsultancy): Write<'consultancy'> {
  const text = (field: keyof typeof CONSULTANCY_TEXT_MAX): string =>
    typedText(typed[field], CONSULTANCY_TEXT_MAX[field], field);
  const after = {
    name: text('name'),
    address: text('address'),
    phone: text('phone'),
    email: text('email'),
    accreditationNo: text('accreditationNo'),
    accreditedTypes: TEST_TYPES.filter((type) => typed.accreditedTypes.includes(type)),
    method: typed.method,
    eightyPercentRule: typed.eightyPercentRule,
    publicUrl: readPublicUrl(text('publicUrl')),
  };
  if (!after.name) throw new Refusal("Enter the consultancy's name.", 'name');
  if (after.email && !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(after.email))
    throw new Refusal('Enter an e-mail address, such as office@example.com.', 'email');
  if (after.accreditedTypes.length > 0 && !after.accreditationNo)
    throw new Refusal('Enter the number, or untick every type of test below.', 'accreditationNo');
  return { type: 'consultancy', id, data: withoutBlanks({ ...before, ...after }) };
}

export function setProfileText(
  userId: string,
  profile: Profile,
  field: keyof typeof PROFILE_TEXT_MAX,
  typed: string,
): Write<'profile'> {
  const data = withoutBlanks({ ...profile, [field]: typedText(typed, PROFILE_TEXT_MAX[field], field) });
  return { type: 'profile', id: userId, data };
}
