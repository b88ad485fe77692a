import Constants from 'expo-constants';

/** On a phone, "localhost" in the configured address means the computer that serves the bundle. */
export function getDefaultServerUrl(): string {
  const serverUrl: string = Constants.expoConfig?.extra?.serverUrl ?? '';
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return bundlerHost ? serverUrl.replace('//localhost', `//${bundlerHost}`) : serverUrl;
}
