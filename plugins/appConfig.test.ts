import createConfig from '../app.config';

function createReleaseConfig(apiUrl) {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
  return createConfig();
}

afterEach(() => Object.assign(process.env, { NODE_ENV: 'test' }));

it.each(['', 'http://api.example.org', 'api.example.org'])('refuses a release with the address %j', (url) => {
  expect(() => createReleaseConfig(url)).toThrow('https EXPO_PUBLIC_API_URL');
});

it('accepts a release with an https address', () => {
  expect(createReleaseConfig('https://api.example.org').name).toBe('Dogear');
});
