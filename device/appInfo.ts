import Constants from 'expo-constants';

export const appVersion = Constants.expoConfig?.version ?? '';

export const userAgent = `FireWeatherForecast/${appVersion} (${Constants.expoConfig?.ios?.bundleIdentifier ?? Constants.expoConfig?.android?.package})`;
