import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { beforeAll, describe, expect, it } from '@jest/globals';

import { SCENES, textsOf } from '@/testing/glanceScenes';
import { IosWidget, iosTimeline } from '@/widgets/IosWidget';

import { root, runNode } from './project';

const library = path.join(root, 'node_modules/expo-widgets');
const read = (file) => fs.readFileSync(path.join(library, file), 'utf8');

// The extension's real JavaScript runtime, in a context as bare as the one that it gets on a phone.
const extension = vm.createContext();
beforeAll(() => {
  runNode(path.join(library, 'scripts/build-bundle.mjs'), []);
  vm.runInContext(read('bundle/build/ExpoWidgets.bundle'), extension);
  vm.runInContext(`__expoWidgetLayout = (${IosWidget})`, extension);
});

const render = (props, widgetFamily, widgetRenderingMode = 'fullColor') =>
  JSON.parse(JSON.stringify(extension.__expoWidgetRender(props, { widgetFamily, widgetRenderingMode })));
const firstProps = async (scene) => iosTimeline(await scene.glance())[0].props;
const nodesOf = (node) => (node ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : []);
const modifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);

describe.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])('%s', (family) => {
  it.each(SCENES)('draws the $name snapshot', async (scene) => {
    const { always, medium, never, link } = scene;
    const tree = render(await firstProps(scene), family);
    const expected = family === 'systemMedium' ? [...always, ...medium] : always;
    expect(textsOf(tree)).toEqual(expect.arrayContaining(expected));
    expect(textsOf(tree).join()).not.toMatch(never);
    expect(modifier(tree, 'widgetURL').url).toBe(link);
    for (const words of always) expect(modifier(tree, 'accessibilityLabel').label).toContain(words);
    for (const { type } of nodesOf(tree))
      expect(read('ios/Widgets/DynamicView.swift')).toContain(`case "${type}":`);
  });

  it('draws the placeholder, which has no props', () => {
    expect(textsOf(render({}, family))).toEqual([]);
  });

  it('has only white text on a tinted screen', async () => {
    const tree = render(await firstProps(SCENES.find(({ name }) => name === 'alert')), family, 'accented');
    const colors = nodesOf(tree).flatMap((node) => modifier(node, 'foregroundStyle')?.style.color ?? []);
    expect(new Set(colors)).toEqual(new Set(['white']));
  });
});
