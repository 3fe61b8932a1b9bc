const { assertReleaseApiUrl } = require('../../scripts/buildSettings');

test.each([
  undefined,
  '',
  'http://api.fondly.example',
  'api.fondly.example',
  'https://',
  'https://api.fondly.example ',
])('a release build refuses FONDLY_API_URL %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('FONDLY_API_URL must be');
});

test('a release build accepts an HTTPS URL', () => {
  expect(() => assertReleaseApiUrl('https://api.fondly.example')).not.toThrow();
});
