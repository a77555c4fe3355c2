import { parseServerUrl } from '../../adapters/phone/parse-server-url';

test('a trailing slash is removed', () => {
  expect(parseServerUrl('https://shop.example/')).toBe('https://shop.example');
});

test.each([undefined, '', 'http://shop.example'])('%p is rejected with the name of the setting', (value) => {
  expect(() => parseServerUrl(value)).toThrow('GROCER_SERVER_URL');
});
