import { resolveBaseUrl } from './serverConnection';

it('prefers the configured URL, without its trailing slash', () => {
  expect(resolveBaseUrl('https://api.example.org/', '192.0.2.7:8081')).toBe('https://api.example.org');
});

it('defaults to the host that runs Metro', () => {
  expect(resolveBaseUrl(undefined, '192.0.2.7:8081')).toBe('http://192.0.2.7:8080');
});

it('names the missing variable when there is no Metro host', () => {
  expect(() => resolveBaseUrl('', undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
