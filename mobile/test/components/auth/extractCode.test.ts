import { extractCode } from '../../../src/components/auth/extractCode';

test.each([
  ['an incomplete code', '012', '012'],
  ['a space', '012 345', '012345'],
  ['a hyphen', '012-345', '012345'],
  ['direction marks', '\u202d012345\u202c\n', '012345'],
  ['Arabic digits', '٠١٢٣٤٥', '012345'],
  ['a message with another number', 'Valid for 10 minutes: 012345.', '012345'],
  ['a seventh digit', '0123456', '012345'],
  ['no digits', 'hello', ''],
])('reads text with %s', (_description, text, expectedCode) => {
  expect(extractCode(text, '')).toBe(expectedCode);
});

test('a pasted code replaces the digits typed before it', () => {
  expect(extractCode('48012345', '48')).toBe('012345');
});

test('an autofilled code may begin with the digits typed before it', () => {
  expect(extractCode('481234', '48')).toBe('481234');
});
