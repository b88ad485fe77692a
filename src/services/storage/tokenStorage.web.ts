import type { TokenStorage } from '../appServices';
import { deviceStorage } from './deviceStorage';
import { readJson, writeJson } from './keyValueStorage';

const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  getToken: () => readJson<string>(deviceStorage, TOKEN_KEY),
  setToken: (token) => writeJson(deviceStorage, TOKEN_KEY, token),
  removeToken: () => deviceStorage.removeItems([TOKEN_KEY]),
};
