import Constants from 'expo-constants';

/** Without a configured address, the web app uses the server that served it. */
export function getDefaultServerUrl(): string {
  return Constants.expoConfig?.extra?.serverUrl ?? window.location.origin;
}
