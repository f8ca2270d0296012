import { readBuildEnvironment } from '../buildEnvironment';

const RELEASE_VARIABLES = {
  CANONARCH_EUROPE_URL: 'https://europe.example/',
  CANONARCH_RUSSIA_URL: ' https://russia.example',
};

it('removes surrounding spaces and the trailing slash of a server URL', () => {
  expect(readBuildEnvironment(RELEASE_VARIABLES, null).serverUrls).toEqual({
    europe: 'https://europe.example',
    russia: 'https://russia.example',
  });
});

it.each([undefined, '', 'russia.example', 'http://russia.example', 'https://'])(
  'rejects the release URL %p',
  (url) => {
    expect(() => readBuildEnvironment({ ...RELEASE_VARIABLES, CANONARCH_RUSSIA_URL: url }, null)).toThrow(
      'CANONARCH_RUSSIA_URL must be an HTTPS URL in a release build',
    );
  },
);

it('rejects a release without the Scripture assets', () => {
  expect(() => readBuildEnvironment(RELEASE_VARIABLES, 'Scripture assets are missing')).toThrow(
    'Scripture assets are missing',
  );
});

it('accepts an HTTP server and missing Scripture assets in a development build', () => {
  const variables = { APP_VARIANT: 'development', CANONARCH_EUROPE_URL: 'http://localhost:8787' };
  expect(readBuildEnvironment(variables, 'Scripture assets are missing').serverUrls.europe).toBe(
    'http://localhost:8787',
  );
});
