/** False where CORS keeps some providers' answers from the app. */
export const canReadAnyHost: boolean = true;
