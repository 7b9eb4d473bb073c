import type { ReactNode } from 'react';
import Cloudy from 'weather-icons2/svg/wi-cloudy.svg';
import DayCloudy from 'weather-icons2/svg/wi-day-cloudy.svg';
import DayHaze from 'weather-icons2/svg/wi-day-haze.svg';
import DayShowers from 'weather-icons2/svg/wi-day-showers.svg';
import DayFewClouds from 'weather-icons2/svg/wi-day-sunny-overcast.svg';
import Sun from 'weather-icons2/svg/wi-day-sunny.svg';
import Dust from 'weather-icons2/svg/wi-dust.svg';
import Fog from 'weather-icons2/svg/wi-fog.svg';
import NightCloudy from 'weather-icons2/svg/wi-night-alt-cloudy.svg';
import NightFewClouds from 'weather-icons2/svg/wi-night-alt-partly-cloudy.svg';
import NightShowers from 'weather-icons2/svg/wi-night-alt-showers.svg';
import Moon from 'weather-icons2/svg/wi-night-clear.svg';
import RainMix from 'weather-icons2/svg/wi-rain-mix.svg';
import Rain from 'weather-icons2/svg/wi-rain.svg';
import Sleet from 'weather-icons2/svg/wi-sleet.svg';
import Smoke from 'weather-icons2/svg/wi-smoke.svg';
import Snow from 'weather-icons2/svg/wi-snow.svg';
import Drizzle from 'weather-icons2/svg/wi-sprinkle.svg';
import Wind from 'weather-icons2/svg/wi-strong-wind.svg';
import Thunder from 'weather-icons2/svg/wi-thunderstorm.svg';
import { View } from 'react-native';

import type { Condition } from '@/domain/forecast';

import { type Glyph, Icon } from '../kit/Icon';

const GLYPHS: Record<Condition, [day: Glyph, night?: Glyph]> = {
  clear: [Sun, Moon],
  mostlyClear: [DayFewClouds, NightFewClouds],
  partlyCloudy: [DayCloudy, NightCloudy],
  mostlyCloudy: [Cloudy],
  cloudy: [Cloudy],
  drizzle: [Drizzle],
  showers: [DayShowers, NightShowers],
  rain: [Rain],
  freezingRain: [Sleet],
  sleet: [RainMix],
  snow: [Snow],
  thunder: [Thunder],
  fog: [Fog],
  dust: [Dust],
  windy: [Wind],
  hazy: [DayHaze, Smoke],
};

interface ConditionIconProps {
  condition: Condition | null;
  night?: boolean;
  size: number;
}

export function ConditionIcon({ condition, night, size }: ConditionIconProps): ReactNode {
  if (!condition) return <View style={{ width: size, height: size }} />;
  const [byDay, byNight = byDay] = GLYPHS[condition];
  return <Icon glyph={night ? byNight : byDay} size={size} />;
}
