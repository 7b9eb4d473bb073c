import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { NOW } from '@/testing/builders';
import { SCENES, textsOf } from '@/testing/glanceScenes';

import { androidWidget } from './AndroidWidget';

const SMALL = { widgetName: 'SmallWidget', width: 160, height: 180 };
const MEDIUM = { widgetName: 'MediumWidget', width: 340, height: 180 };

const draw = (glance, size, now = NOW) => buildWidgetTree(androidWidget(glance, size, now));

describe.each([SMALL, MEDIUM])('$widgetName', (size) => {
  it.each(SCENES)('draws the $name snapshot', async ({ glance, at, always, medium, never, link }) => {
    const tree = draw(await glance(), size, at);
    expect(textsOf(tree)).toEqual(expect.arrayContaining(size === MEDIUM ? [...always, ...medium] : always));
    expect(textsOf(tree).join()).not.toMatch(never);
    expect(tree.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: link } });
    for (const words of always) expect(tree.props.accessibilityLabel).toContain(words);
  });

  it('asks for the app when there is no snapshot', () => {
    expect(textsOf(draw(null, size))).toContain('Open the app to load the forecast');
  });
});

it('makes its text smaller in a smaller space', async () => {
  const glance = await SCENES[0].glance();
  const titleSize = (height) => draw(glance, { ...SMALL, height }).children[0].props.fontSize;
  expect(titleSize(120)).toBeLessThan(titleSize(180));
});
