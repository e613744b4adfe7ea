import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

const parse = (typed: string) => parseServerAddress(typed, { allowHttp: false });

test.each([
  'airtest.example.com',
  ' Airtest.Example.com/ ',
  'https://airtest.example.com:443',
  'HTTPS://airtest.example.com/join#A1b2',
])('%j names the same server, and so the same work on the device', (typed) => {
  expect(parse(typed)).toBe('https://airtest.example.com');
});

test('another port is another server', () => {
  expect(parse('airtest.example.com:8443/')).toBe('https://airtest.example.com:8443');
});

test.each(['', 'air test', 'analyst@example.com', 'ftp://example.com', 'https://'])('%j is refused', (typed) => {
  expect(() => parse(typed)).toThrow('such as airtest.example.com');
});

test('a password is never sent over plain HTTP, except from a development build', () => {
  expect(() => parse('http://airtest.example.com')).toThrow('Use an https:// address');
  expect(parseServerAddress('http://localhost:3000', { allowHttp: true })).toBe('http://localhost:3000');
});
