import fs from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from '@jest/globals';

import { IosWidget } from '@/widgets/IosWidget';

import { expo, scratchFolder } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';

describe.each([
  { platform: 'ios', own: 'WatchConnectivity', foreign: 'RNWidgetBackgroundTask' },
  { platform: 'android', own: 'RNWidgetBackgroundTask', foreign: 'WatchConnectivity' },
])('the $platform export', ({ platform, own, foreign }) => {
  const folder = scratchFolder();
  let bundle;

  beforeAll(() => {
    expo(['export', '--platform', platform, '--output-dir', folder]);
    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json')));
    bundle = fs.readFileSync(path.join(folder, fileMetadata[platform].bundle));
  });

  it('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it("uses its own platform's modules and not the other's", () => {
    expect(bundle.includes(own)).toBe(true);
    expect(bundle.includes(foreign)).toBe(false);
  });

  it('holds the widget source that the tests render, on iOS alone', () => {
    expect(bundle.includes(IosWidget)).toBe(platform === 'ios');
  });
});
