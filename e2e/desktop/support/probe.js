// Loaded into the shipped app's processes with `node --require`, so that the app needs no test mode.
// It sends every request to the test's loopback server, and runs the test's scripts in the page.
const server = process.env.PROBE_SERVER;
const realFetch = globalThis.fetch;

globalThis.fetch = (url, options) =>
  realFetch(
    url.startsWith('http://127.0.0.1:') ? url : `${server}/provider/${encodeURIComponent(url)}`,
    options,
  );

async function runScripts(webview) {
  for (let result; ;) {
    const script = await (await realFetch(`${server}/script`, { method: 'POST', body: result })).text();
    result = await new Promise((resolve) => {
      webview.evaluateScriptWithCallback(script, (...outcome) => resolve(outcome.at(-1)));
      // A script that is sent while the page loads is never answered.
      setTimeout(resolve, 5000);
    });
  }
}

const { dlopen } = process;
process.dlopen = (addon, ...rest) => {
  dlopen(addon, ...rest);
  const prototype = addon.exports.BrowserWindow?.prototype;
  if (!prototype) return;
  const { createWebview } = prototype;
  prototype.createWebview = function (...options) {
    const webview = createWebview.apply(this, options);
    runScripts(webview).catch(() => undefined);
    return webview;
  };
};
