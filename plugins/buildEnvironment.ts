import type { ServerId } from '../src/core/settings/settings';

const DEVELOPMENT_HINT = 'For a development build, set APP_VARIANT=development.';

interface BuildEnvironment {
  isDevelopment: boolean;
  /** A development build can lack them, because it takes its configuration from Metro. */
  serverUrls: Record<ServerId, string | undefined>;
  appleTeamId: string | undefined;
}

function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s?#]+$/.test(text) && URL.canParse(text);
}

/** Every build but `APP_VARIANT=development` is a release, which needs two HTTPS servers and the Scripture assets. */
export function readBuildEnvironment(
  variables: Record<string, string | undefined>,
  scriptureAssetError: string | null,
): BuildEnvironment {
  const isDevelopment = variables.APP_VARIANT === 'development';

  function readServerUrl(variableName: string): string | undefined {
    const url = variables[variableName]?.trim().replace(/\/+$/, '');
    if (isDevelopment || isHttpsUrl(url ?? '')) return url;
    throw new Error(
      `${variableName} must be an HTTPS URL in a release build, received ${JSON.stringify(url)}. ${DEVELOPMENT_HINT}`,
    );
  }

  const serverUrls = {
    europe: readServerUrl('CANONARCH_EUROPE_URL'),
    russia: readServerUrl('CANONARCH_RUSSIA_URL'),
  };
  if (!isDevelopment && scriptureAssetError !== null) throw new Error(scriptureAssetError);
  return { isDevelopment, serverUrls, appleTeamId: variables.CANONARCH_APPLE_TEAM_ID };
}
