import Constants from 'expo-constants';

/** The 'host:port' that served this bundle. */
export const appAddress = Constants.expoConfig.hostUri;
