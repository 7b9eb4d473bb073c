const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
} = require('expo/config-plugins');

// An Android widget is a picture that names the user's place, and react-native-android-widget lets every
// app read it. This closes its provider, and opens it again to home-screen apps alone.

const GRANT_TO_LAUNCHERS = `    val home = android.content.Intent(android.content.Intent.ACTION_MAIN).addCategory(android.content.Intent.CATEGORY_HOME)
    for (launcher in packageManager.queryIntentActivities(home, 0)) {
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://$packageName.rnwidget.imageprovider"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION,
      )
    }`;

const PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const named = (name) => [{ $: { 'android:name': name } }];
const HOME_APPS = {
  intent: [{ action: named('android.intent.action.MAIN'), category: named('android.intent.category.HOME') }],
};

function closeProvider(androidManifest) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(androidManifest);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  if (application.provider?.some(({ $ }) => $['android:name'] === PROVIDER)) return;
  (application.provider ??= []).push({
    $: {
      'android:name': PROVIDER,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    },
  });
  // Since Android 11, an app sees only the other apps that it asks about.
  (manifest.queries ??= []).push(HOME_APPS);
}

module.exports = (config) => {
  const closed = withAndroidManifest(config, (mod) => (closeProvider(mod.modResults), mod));
  // Grants end at a reboot, and the app's process starts before any widget is drawn.
  return withMainApplication(closed, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: GRANT_TO_LAUNCHERS,
      tag: 'private-widget-pictures',
      comment: '    //',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
    }).contents;
    return mod;
  });
};
