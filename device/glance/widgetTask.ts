/** Only Android asks the app to draw its widgets. */
export function answerWidgetRequests(): void {}
