import { parseProductionServerUrl } from '../../src/services/serverUrl';

it.each([undefined, '', 'http://pilcrow.example', 'pilcrow.example'])('refuses %p', (serverUrl) => {
  expect(() => parseProductionServerUrl(serverUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash', () => {
  expect(parseProductionServerUrl('https://pilcrow.example/')).toBe('https://pilcrow.example');
});
