import { HStack, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { Glance, GlanceWeather } from '@/domain/glance';

type TextStyle = Parameters<typeof font>[0]['textStyle'];

interface IosWidgetProps {
  /** A snapshot of one entry. It is text because UserDefaults, which holds the timeline, refuses null. */
  json?: string;
}

export const iosTimeline = (glance: Glance): { date: Date; props: IosWidgetProps }[] =>
  glance.entries.map((entry) => ({
    date: new Date(entry.time),
    props: { json: JSON.stringify({ ...glance, entries: [entry] }) },
  }));

/**
 * Runs in the widget extension, from its source text. It can use nothing outside itself but the names of
 * @expo/ui, which are globals there.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const glance: Glance | null = JSON.parse(props.json ?? 'null');
  const entry = glance?.entries[0];
  if (!glance || !entry) return <VStack modifiers={[containerBackground('black', 'widget')]}>{null}</VStack>;

  const { colors } = glance;
  const onLockScreen = environment.widgetFamily === 'accessoryRectangular';
  // The lock screen and tinted home screens drop the page and recolour the rest, so dark text would vanish.
  const inColor = !onLockScreen && (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const paint = (color: string) => foregroundStyle(inColor ? color : 'white');

  const text = (words: string | null, textStyle: TextStyle, color = colors.ink, lines = 1) =>
    words ? (
      <Text modifiers={[font({ textStyle }), paint(color), lineLimit(lines), minimumScaleFactor(0.7)]}>
        {words}
      </Text>
    ) : null;
  const column = (children: (JSX.Element | null)[], modifiers: ReturnType<typeof frame>[] = []) => (
    <VStack alignment="leading" spacing={0} modifiers={modifiers}>
      {children.filter(Boolean)}
    </VStack>
  );
  const row = (children: (JSX.Element | null)[]) => <HStack spacing={4}>{children.filter(Boolean)}</HStack>;
  const gap = <Spacer minLength={0} />;
  const wide = frame({ maxWidth: 1000, alignment: 'leading' });

  const status = (weather: GlanceWeather) =>
    text(entry.status, 'caption2', weather.stale ? colors.ink : colors.muted);
  const band = (color: string, children: (JSX.Element | null)[]) =>
    column(children, inColor ? [padding({ horizontal: 4, vertical: 1 }), wide, background(color)] : []);
  const reading = ({ temperature, condition, stale, fire }: GlanceWeather) =>
    column([
      row([
        text(temperature, 'title', stale ? colors.muted : colors.ink),
        text(condition, 'caption2', colors.ink, 2),
      ]),
      text(fire.label, 'subheadline', fire.color),
      inColor ? (
        <HStack spacing={2}>
          {fire.meter.map((color, step) => (
            <Rectangle key={step} modifiers={[paint(color), frame({ width: 14, height: 3 })]} />
          ))}
        </HStack>
      ) : null,
      text(fire.source, 'caption2'),
    ]);

  const lockScreen = (weather: GlanceWeather) => [
    row([text(weather.temperature, 'footnote'), text(entry.title, 'caption2')]),
    row([text(weather.fire.label, 'footnote'), text(weather.fire.source, 'caption2')]),
    text(weather.alert ? weather.alert.title : null, 'caption2', colors.ink, 2),
    text(weather.alertStatus, 'caption2'),
    status(weather),
  ];
  const small = (weather: GlanceWeather) => [
    text(entry.title, 'caption'),
    reading(weather),
    gap,
    weather.alert && band(weather.alert.color, [text(weather.alert.title, 'caption2', colors.page, 2)]),
    text(weather.alertStatus, 'caption2'),
    status(weather),
  ];
  const medium = (weather: GlanceWeather) => [
    row([text(entry.title, 'caption'), gap, status(weather)]),
    row([
      column([reading(weather)], [wide]),
      ...weather.hours.map((hour) => (
        <VStack key={hour.label} spacing={0} modifiers={[frame({ width: 42 })]}>
          {text(hour.label, 'caption2', colors.muted)}
          {text(hour.temperature, 'callout')}
          {text(hour.level, 'caption2', hour.color)}
          {text(hour.source, 'caption2', colors.muted)}
        </VStack>
      )),
    ]),
    gap,
    weather.alert &&
      band(weather.alert.color, [
        row([
          text(weather.alert.title, 'caption', colors.page),
          gap,
          text(weather.alert.timing, 'caption2', colors.page),
        ]),
        text(weather.alert.headline, 'caption2', colors.page),
      ]),
    text(weather.alertStatus, 'caption2'),
  ];
  const layout = onLockScreen ? lockScreen : environment.widgetFamily === 'systemMedium' ? medium : small;

  return column(
    entry.weather
      ? layout(entry.weather)
      : [text(entry.title, 'caption'), text(entry.status, onLockScreen ? 'caption' : 'body', colors.ink, 4)],
    [
      padding({ horizontal: onLockScreen ? 0 : 14, vertical: onLockScreen ? 0 : 10 }),
      frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
      // iOS 16 has no container background.
      background(inColor ? colors.page : '#00000000'),
      containerBackground(onLockScreen ? '#00000000' : colors.page, 'widget'),
      dynamicTypeSize({ max: 'xxLarge' }),
      widgetURL(glance.link),
      accessibilityElement('ignore'),
      accessibilityLabel(entry.spoken),
    ],
  );
}
