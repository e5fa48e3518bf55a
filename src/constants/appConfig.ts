import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;
export const URL_SCHEME = appConfig.expo.scheme;
export const LEGAL_LINKS = appConfig.expo.extra;
