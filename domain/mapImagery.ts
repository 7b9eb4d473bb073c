import type { ImageryLayer } from './mapLayers';

type Corner = [lon: number, lat: number];

/** A value written on the map: °C, or m/s with the direction that the wind comes from. */
export interface Reading {
  at: Corner;
  value: number;
  fromDeg: number | null;
}

/** One moment of a base layer: a Web Mercator picture, and where it lies. */
export interface Frame {
  time: number;
  url: string;
  /** Clockwise from the northwest. */
  corners: [Corner, Corner, Corner, Corner];
  readings: Reading[];
}

export interface Imagery {
  sample: boolean;
  fetchedAt: number;
  /** Oldest first. */
  frames: Frame[];
}

export const isForecast = (frame: Frame, now: number): boolean => frame.time > now;

/** The last frame that is not after `time`, or else the first. */
export const frameIndexAt = (frames: readonly Frame[], time: number): number =>
  Math.max(0, frames.filter((frame) => frame.time <= time).length - 1);

/** Each colour starts at its value: dBZ, m/s and °C. The pictures and their legends both use these. */
export const COLOR_SCALES: Record<Exclude<ImageryLayer, 'satellite'>, [from: number, color: string][]> = {
  radar: [
    [10, '#6EC6E8'],
    [20, '#3DBB5B'],
    [30, '#1B8A3A'],
    [38, '#F2D83C'],
    [45, '#F28C28'],
    [52, '#D92B2B'],
  ],
  wind: [
    [0, '#3B4C9B'],
    [3, '#2F7FB5'],
    [5, '#2FA58D'],
    [8, '#9CBF3F'],
    [11, '#E8992E'],
    [14, '#D1453B'],
  ],
  temperature: [
    [10, '#3B6FC4'],
    [15, '#35A3B5'],
    [20, '#6DBA5A'],
    [25, '#E3C93F'],
    [30, '#E8892E'],
    [35, '#CC3B33'],
  ],
};
