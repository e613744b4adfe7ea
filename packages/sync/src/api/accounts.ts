import { ROLES } from '@airtest/domain';
import { type } from 'arktype';
import { PASSWORD_LENGTH } from '../protocol/password';

const name = type('string.trim').to(
  type(/^[^\p{Cc}]{1,200}$/u).configure({ message: 'Enter a name of up to 200 characters.' }),
);
const email = type('string')
  .pipe((text) => text.trim().toLowerCase())
  .to(type('string.email <= 254').configure({ message: 'Enter an e-mail address, such as name@example.com.' }));
export const NewPassword = type('string')
  .atLeastLength(PASSWORD_LENGTH.min)
  .atMostLength(PASSWORD_LENGTH.max)
  .configure({ message: `A password needs ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.` });
const role = type.enumerated(...ROLES);
const token = type('string <= 200');

export const SignIn = type({
  email: 'string <= 320',
  password: 'string <= 1000',
  deviceId: 'string.uuid',
  'cookie?': 'boolean',
});

export const SessionUser = type({ id: 'string', name: 'string', email: 'string', role, consultancyId: 'string' });
export type SessionUser = typeof SessionUser.infer;

export const Refresh = type({ 'refreshToken?': token });

/** `user` lets a browser see that the cookie has since passed to a colleague. */
export const Refreshed = type({ accessToken: 'string', expiresInS: 'number', user: SessionUser });
export type Refreshed = typeof Refreshed.infer;

export const SignedIn = Refreshed.and({ 'refreshToken?': 'string' });
export type SignedIn = typeof SignedIn.infer;

export const NewConsultancy = type({
  consultancyName: name,
  name,
  email,
  password: NewPassword,
  'sampleData?': 'boolean',
});
export type NewConsultancy = typeof NewConsultancy.infer;

export const SetUp = NewConsultancy.and({ token });

export const LinkToken = type({ token });
export const Join = type({ token, password: NewPassword });
export const LinkHolder = type({ name: 'string', email: 'string' });
export type LinkHolder = typeof LinkHolder.infer;

export const NewPerson = type({ name, email, role });
export type NewPerson = typeof NewPerson.infer;

export const PersonChange = type({ 'name?': name, 'email?': email, 'role?': role, 'active?': 'boolean' });
export type PersonChange = typeof PersonChange.infer;

export const NameChange = type({ name });
export const PasswordChange = type({ currentPassword: 'string <= 1000', password: NewPassword });

export const Device = type({
  id: 'string',
  deviceId: 'string',
  name: 'string',
  signedInAt: 'string',
  lastSeenAt: 'string',
  /** The device that is asking. */
  current: 'boolean',
});
export type Device = typeof Device.infer;

export const Person = type({
  id: 'string',
  name: 'string',
  email: 'string',
  role,
  active: 'boolean',
  /** False until they have followed their link and chosen a password. */
  joined: 'boolean',
  devices: Device.array(),
});
export type Person = typeof Person.infer;

/** `path` follows the server's address, such as `/join#…`. */
export const OneTimeLink = type({ userId: 'string', path: 'string', expiresAt: 'string' });
export type OneTimeLink = typeof OneTimeLink.infer;
