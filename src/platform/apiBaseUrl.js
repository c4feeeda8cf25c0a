import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** `EXPO_PUBLIC_API_URL`, or in a debug build the API on the machine that runs Metro. */
export function getApiBaseUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (__DEV__) {
    const { scriptURL } =
      TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  throw new Error('EXPO_PUBLIC_API_URL must be set when building a release');
}
