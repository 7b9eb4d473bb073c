import type { Cause, ConfidenceClass, Density, HeatSource, Stage } from '@/domain/features';

/** The agencies' words and codes for each meaning. */
export type Vocabulary<T> = readonly (readonly [RegExp, T])[];

export const STAGES: Vocabulary<Stage> = [
  [/^(oc|out of control)$/i, 'outOfControl'],
  [/^(bh|being held)$/i, 'beingHeld'],
  [/^(uc|under control)$/i, 'underControl'],
  [/^fire of note$/i, 'fireOfNote'],
  [/^(out|ex)$/i, 'out'],
];

export const FIRE_TYPES: Vocabulary<'wild' | 'prescribed' | 'notFire'> = [
  [/^(rx|pre)$|prescribed/i, 'prescribed'],
  [/^(wf|cx|fire|oc|bh|uc)$|wildfire|wildland|contained/i, 'wild'],
  [/^fa$|false alarm|earthquake|flood|hazmat|storm|slide/i, 'notFire'],
];

export const YES_OR_NO: Vocabulary<boolean> = [
  [/^(true|y|yes|1)$/i, true],
  [/^(false|n|no|0)$/i, false],
];

// The numbers are CAL FIRE FRAP's codes.
export const CAUSES: Vocabulary<Cause> = [
  [/^(lightning|1)$/i, 'lightning'],
  [/^(natural|n)$/i, 'natural'],
  [/^(human|person|h|[2-8]|1[0-3]|1[5689])$/i, 'human'],
  [/^(undetermined|unknown|u|14)$/i, 'undetermined'],
  [/^9$/, 'other'],
];

export const SATELLITES: Vocabulary<string> = [
  [/^(t|terra)$/i, 'Terra'],
  [/^(a|aqua)$/i, 'Aqua'],
  [/^(n|s-?npp|suomi.npp)$/i, 'Suomi NPP'],
  [/^(1|n20|noaa.20)$/i, 'NOAA-20'],
  [/^(n21|noaa.21)$/i, 'NOAA-21'],
];

export const CONFIDENCES: Vocabulary<ConfidenceClass> = [
  [/^(l|low)$/i, 'Low'],
  [/^(n|nominal)$/i, 'Nominal'],
  [/^(h|high)$/i, 'High'],
];

export const HEAT_SOURCES: Vocabulary<HeatSource> = [
  [/^0$/, 'vegetation'],
  [/^1$/, 'volcano'],
  [/^2$/, 'static'],
  [/^3$/, 'offshore'],
];

// Files up to 2022 have numbers.
export const SMOKE_DENSITIES: Vocabulary<Density> = [
  [/^(light|5(\.0*)?)$/i, 'Light'],
  [/^(medium|16(\.0*)?)$/i, 'Medium'],
  [/^(heavy|27(\.0*)?)$/i, 'Heavy'],
];
