import ApiKeysScreen from './ApiKeysScreen';

export const apiKeysScreens = { ApiKeys: ApiKeysScreen };
