import fs from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from '@jest/globals';
import { XMLParser } from 'fast-xml-parser';

import { FONT_FAMILY } from '@/device/font';
import { ANDROID_WIDGETS } from '@/widgets/AndroidWidget';

import { expo, root, runNode, scratchFolder } from './project';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.fireweather.forecast'] };
const NOT_COPIED = ['node_modules', '.git', '.expo', 'dist', 'ios', 'android', 'test-results'];

// Prebuild writes into the project, so it runs on a copy.
const copy = scratchFolder();
beforeAll(() => {
  fs.cpSync(root, copy, { recursive: true, filter: (file) => !NOT_COPIED.includes(path.basename(file)) });
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], copy);
});

const read = (file) => fs.readFileSync(path.resolve(copy, file), 'utf8');

describe('the iOS project', () => {
  const plist = (file) => require('@expo/plist').default.parse(read(`ios/${file}`));
  const project = () => read('ios/FireWeather.xcodeproj/project.pbxproj');

  it('embeds the widget extension, in three sizes', () => {
    expect(project()).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions');
    expect(read('ios/ExpoWidgetsTarget/FireWeatherWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular]',
    );
  });

  it('embeds the watch app as its companion', () => {
    expect(project()).toContain('FireWeatherWatch.app in Embed Watch Content');
    expect(project()).toContain('SDKROOT = watchos;');
    expect(project()).toMatch(/WKCompanionAppBundleIdentifier = "?app\.fireweather\.forecast"?;/);
  });

  it('has the app group as its only entitlement, in the app and the extension', () => {
    expect(plist('FireWeather/FireWeather.entitlements')).toEqual(APP_GROUP);
    expect(plist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(APP_GROUP);
  });

  it('asks only for location while in use, and for background processing', () => {
    const info = plist('FireWeather/Info.plist');
    expect(
      Object.keys(info).filter((key) => /UsageDescription|LiveActivities|FileSharing/.test(key)),
    ).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(info.UIBackgroundModes).toEqual(['processing']);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('empties the HTTP cache, which would write station keys to disk', () => {
    expect(read('ios/FireWeather/AppDelegate.swift')).toContain('diskCapacity: 0');
  });

  it('holds the base map as a folder', () => {
    expect(project()).toContain('map in Resources');
    expect(fs.readdirSync(path.join(copy, 'ios/FireWeather/map'))).not.toEqual([]);
  });

  it('embeds a font whose PostScript name is the one that the app asks for', () => {
    const [file] = plist('FireWeather/Info.plist').UIAppFonts;
    const font = fs.readFileSync(require.resolve(`@expo-google-fonts/public-sans/400Regular/${file}`));
    expect(font.includes(Buffer.from(FONT_FAMILY, 'utf16le').swap16())).toBe(true);
  });
});

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  const manifestOf = (folder) => parser.parse(read(`${folder}/AndroidManifest.xml`)).manifest;
  const linked = (command) =>
    JSON.parse(
      runNode(require.resolve('expo/bin/autolinking'), [command, '--platform', 'android', '--json']),
    );
  const libraries = () => [
    ...linked('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];

  it('has a receiver for each widget, redrawn every half hour', () => {
    const receivers = manifestOf(main).application.receiver;
    expect(receivers.map(({ name }) => name)).toEqual(ANDROID_WIDGETS.map((name) => `.widget.${name}`));
    for (const { 'meta-data': provider } of receivers) {
      expect(read(`${main}/res/${provider.resource.slice(1)}.xml`)).toContain('updatePeriodMillis="1800000"');
    }
  });

  it("lets only home-screen apps read the widgets' pictures", () => {
    expect(manifestOf(main).application.provider).toMatchObject({
      exported: 'false',
      grantUriPermissions: 'true',
    });
    expect(read(`${main}/java/app/fireweather/forecast/MainApplication.kt`)).toMatch(
      /super\.onCreate\(\)[^}]*CATEGORY_HOME[^}]*grantUriPermission/,
    );
  });

  it("has only the permissions that it uses, once its npm libraries' manifests are merged in", () => {
    const permissions = [main, ...libraries().map((folder) => `${folder}/src/main`)]
      .filter((folder) => fs.existsSync(path.resolve(copy, folder, 'AndroidManifest.xml')))
      .flatMap((folder) => manifestOf(folder)['uses-permission'] ?? []);
    const removed = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
    const kept = permissions.map(({ name }) => name).filter((name) => !removed.includes(name));
    expect([...new Set(kept)].sort()).toEqual(
      ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
  });

  it('holds the base map', () => {
    expect(fs.readdirSync(path.join(copy, main, 'assets/map'))).not.toEqual([]);
  });

  it('links no library that only iOS uses', () => {
    expect(libraries().join()).not.toMatch(/expo-widgets|watch-connectivity/);
  });

  it('keeps secrets out of backups', () => {
    const { fullBackupContent, dataExtractionRules } = manifestOf(main).application;
    for (const rules of [fullBackupContent, dataExtractionRules]) {
      expect(read(`node_modules/expo-secure-store/android/src/main/res/${rules.slice(1)}.xml`)).toContain(
        '<exclude domain="sharedpref" path="SecureStore"/>',
      );
    }
  });

  it("lets the app set the navigation bar's style", () => {
    expect(read(`${main}/res/values/styles.xml`)).toMatch(/enforceNavigationBarContrast"[^>]*>false</);
  });

  it('has the font under the names that the app and the widgets ask for', () => {
    expect(read(`${main}/java/app/fireweather/forecast/MainApplication.kt`)).toContain(
      `addCustomFont(this, "${FONT_FAMILY}"`,
    );
    expect(fs.readdirSync(path.join(copy, main, 'assets/fonts'))).toContain('PublicSans_400Regular.ttf');
  });
});
