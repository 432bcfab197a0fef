import { assertReleaseApiUrl } from '../build.config';

test.each(['', 'api.example.org', 'http://api.example.org', 'https://'])(
  'a release build refuses the API_URL "%s" and names the variable',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow('API_URL');
  },
);

test('a release build accepts an https API_URL', () => {
  expect(() => assertReleaseApiUrl('https://api.example.org/v1')).not.toThrow();
});
