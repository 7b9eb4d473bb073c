/** On a phone all of the app's code is in one bundle. */
export const sharedCodeLoaded = async (): Promise<void> => undefined;
