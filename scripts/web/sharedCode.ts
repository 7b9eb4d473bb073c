const SHARED_SCRIPT = /<script src="([^"]+\/__common-\w+\.js)" defer><\/script>/;

/**
 * Metro runs the code that lazy screens share (gestures, charts, parsers) before the app's own, which doubles
 * what the first frame waits for. This leaves only its name, for `device/sharedCode.web.ts` to load.
 */
export const withoutSharedScript = (html: string): string =>
  html.replace(SHARED_SCRIPT, '<meta name="shared-code" content="$1" />');
