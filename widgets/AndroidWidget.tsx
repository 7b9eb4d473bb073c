import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, type HexColor, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { type Glance, type GlanceEntry, glanceFrom, type GlanceWeather } from '@/domain/glance';

import { missingGlance } from './snapshot';

/** The names in app.json. */
export const ANDROID_WIDGETS = ['SmallWidget', 'MediumWidget'];

/** Widgets find a font by its file name. */
const FONT = 'PublicSans_400Regular';
const PADDING = 12;
/** What the fullest entry needs inside the padding, at normal text size. */
const ROOM = { small: { width: 120, height: 142 }, medium: { width: 300, height: 130 } };

type Part = JSX.Element | null;

const hex = (color: string): HexColor => color as HexColor;
const row = (...parts: Part[]): JSX.Element => (
  <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 4 }}>
    {parts}
  </FlexWidget>
);
const fill = (...parts: Part[]): JSX.Element => (
  <FlexWidget style={{ flex: 1, width: 0 }}>{parts}</FlexWidget>
);
const gap = <FlexWidget style={{ flex: 1 }} />;

function contentOf(entry: GlanceEntry, colors: Glance['colors'], medium: boolean, scale: number): Part[] {
  const text = (words: string | null, size: number, color = colors.ink, lines = 1): Part =>
    words ? (
      <TextWidget
        text={words}
        maxLines={lines}
        truncate="END"
        allowFontScaling={false}
        style={{ fontFamily: FONT, fontSize: size * scale, color: hex(color) }}
      />
    ) : null;

  const { weather } = entry;
  const title = text(entry.title, 12);
  if (!weather) return [title, text(entry.status, 16, colors.ink, 5)];

  const { fire, alert, stale } = weather;
  const status = text(entry.status, 10, stale ? colors.ink : colors.muted);
  const alertStatus = text(weather.alertStatus, 10);
  const band = (color: string, ...parts: Part[]): Part => (
    <FlexWidget style={{ width: 'match_parent', paddingHorizontal: 4, backgroundColor: hex(color) }}>
      {parts}
    </FlexWidget>
  );
  const reading = [
    row(
      text(weather.temperature, 28, stale ? colors.muted : colors.ink),
      fill(text(weather.condition, 11, colors.ink, 2)),
    ),
    text(fire.label, 13, fire.color),
    <FlexWidget key="meter" style={{ flexDirection: 'row', flexGap: 2 }}>
      {fire.meter.map((color, step) => (
        <FlexWidget key={step} style={{ width: 14, height: 3, backgroundColor: hex(color) }} />
      ))}
    </FlexWidget>,
    text(fire.source, 10),
  ];
  if (!medium) {
    const banner = alert && band(alert.color, text(alert.title, 11, colors.page, 2));
    return [title, ...reading, gap, banner, alertStatus, status];
  }

  const hourCell = (hour: GlanceWeather['hours'][number]): Part => (
    <FlexWidget style={{ alignItems: 'center', width: Math.round(41 * scale) }}>
      {text(hour.label, 10, colors.muted)}
      {text(hour.temperature, 16)}
      {text(hour.level, 9, hour.color)}
      {text(hour.source, 9, colors.muted)}
    </FlexWidget>
  );
  return [
    row(fill(title), status),
    row(fill(...reading), ...weather.hours.map(hourCell)),
    gap,
    alert &&
      band(
        alert.color,
        row(fill(text(alert.title, 12, colors.page)), text(alert.timing, 10, colors.page)),
        text(alert.headline, 10, colors.page),
      ),
    alertStatus,
  ];
}

export function androidWidget(
  stored: Glance | null,
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
  now: number,
): JSX.Element {
  const { link, colors, entries } = glanceFrom(stored ?? missingGlance(), now);
  const [entry] = entries;
  const medium = widgetName === 'MediumWidget';
  const room = medium ? ROOM.medium : ROOM.small;
  // The widget is drawn as a picture that cannot scroll, so text grows only as far as every line still fits.
  const fits = Math.min((width - 2 * PADDING) / room.width, (height - 2 * PADDING) / room.height);
  const scale = Math.max(0.6, Math.min(fits, 1.2 * PixelRatio.getFontScale()));
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={entry?.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 16,
        backgroundColor: hex(colors.page),
      }}
    >
      {entry && contentOf(entry, colors, medium, scale)}
    </FlexWidget>
  );
}
