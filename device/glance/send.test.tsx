import { Platform } from 'react-native';

import { NOW } from '@/testing/builders';
import { aGlance, textsOf } from '@/testing/glanceScenes';

// The libraries' own JavaScript runs; only their native halves are stood in for.
const mockFiles = new Map();
const mockPhone = {
  diskFull: false,
  watchApp: true,
  timeline: jest.fn(),
  context: jest.fn(),
  draw: jest.fn(),
};

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function File(folder, name) {
    this.name = name;
    this.create = () => mockFiles.set(name, '');
    this.textSync = () => mockFiles.get(name);
    this.write = (text) => {
      mockFiles.set(name, mockPhone.diskFull ? text.slice(0, 100) : text);
      if (mockPhone.diskFull) throw new Error('Disk full');
    };
    this.moveSync = (target) => {
      mockFiles.set(target.name, mockFiles.get(name));
      mockFiles.delete(name);
    };
  },
}));
jest.mock('../../node_modules/expo-widgets/build/ExpoWidgets', () => ({
  Widget: function Widget(name) {
    this.updateTimeline = (entries) => mockPhone.timeline(name, entries);
  },
}));
jest.mock('../../node_modules/react-native-watch-connectivity/lib/module/NativeWatchConnectivity', () => ({
  getIsWatchAppInstalled: async () => mockPhone.watchApp,
  updateApplicationContext: mockPhone.context,
  addListener() {},
  removeListeners() {},
}));
jest.mock('../../node_modules/react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 340, height: 180 }],
    drawWidgetById: mockPhone.draw,
  },
}));

const { sendGlance } = jest.requireActual('./send');
const { readGlanceFile } = jest.requireActual('./file');
const [onIos, onAndroid] = Platform.OS === 'ios' ? [describe, () => {}] : [() => {}, describe];

let glance;
beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  mockFiles.clear();
  Object.assign(mockPhone, { diskFull: false, watchApp: true });
  glance = await aGlance();
});

it('writes the snapshot file', async () => {
  await sendGlance(glance);
  expect([...mockFiles.keys()]).toEqual(['glance.json']);
  expect(readGlanceFile()).toEqual(glance);
});

it('keeps the old file whole when a write is cut off, and still updates the widgets', async () => {
  await sendGlance(glance);
  jest.clearAllMocks();
  mockPhone.diskFull = true;
  await expect(sendGlance({ ...glance, link: 'new' })).rejects.toThrow('Disk full');
  expect(readGlanceFile()).toEqual(glance);
  expect(Platform.OS === 'ios' ? mockPhone.timeline : mockPhone.draw).toHaveBeenCalled();
});

it('reads neither a damaged file nor one of another version', () => {
  for (const text of ['{"version":1', JSON.stringify({ ...glance, version: 2 })]) {
    mockFiles.set('glance.json', text);
    expect(readGlanceFile()).toBeNull();
  }
});

onIos('on iOS', () => {
  it('waits for the watch session to become active', async () => {
    await jest.isolateModulesAsync(async () => {
      mockPhone.watchApp = false;
      const sent = jest.requireActual('./watch').sendToWatch(glance);
      await new Promise((resume) => setTimeout(resume, 50));
      expect(mockPhone.context).not.toHaveBeenCalled();
      mockPhone.watchApp = true;
      await sent;
    });
    expect(mockPhone.context).toHaveBeenCalledWith({ glance: JSON.stringify(glance) });
  });

  it('gives the widget a dated entry for each moment', async () => {
    await sendGlance(glance);
    const [name, entries] = mockPhone.timeline.mock.lastCall;
    expect(JSON.stringify(jest.requireActual('@/app.json'))).toContain(`"name":"${name}"`);
    expect(entries.map((entry) => entry.timestamp)).toEqual(glance.entries.map((entry) => entry.time));
  });
});

onAndroid('on Android', () => {
  it('redraws both widgets', async () => {
    await sendGlance(glance);
    expect(mockPhone.draw.mock.calls.map(([, name]) => name)).toEqual(['SmallWidget', 'MediumWidget']);
  });

  it('draws the entry of the moment from the file when the system asks', async () => {
    const register = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerHeadlessTask');
    jest.requireActual('./widgetTask').answerWidgetRequests();
    await sendGlance(glance);
    Date.now.mockReturnValue(glance.entries.at(-2).time);
    const task = register.mock.lastCall[1]();
    await task({
      widgetAction: 'WIDGET_UPDATE',
      widgetName: 'SmallWidget',
      widgetId: 1,
      width: 160,
      height: 180,
    });
    expect(textsOf(mockPhone.draw.mock.lastCall[0].light)).toContain('Out of date • Wed 1:30 PM');
  });
});
