import { REQUEST_TIMEOUT } from '@/device/httpTypes';
import { StationError } from '@/domain/station';
import { MINUTE } from '@/domain/time';
import { t } from '@/locales/i18n';

import { samplePlaces } from '../sample/places';
import { positionOf, problemOfStatus, readingOf } from './answers';
import type { StationSource } from './types';

/** The sample station's `stationRef` is one of these, and says how it answers. */
export const SAMPLE_ANSWERS = ['reading', 'refusal', 'timeout'] as const;
export type SampleAnswer = (typeof SAMPLE_ANSWERS)[number];

const READING = { tempC: 35, rh: 11, windMs: 9, gustMs: 13, windDirDeg: 45, pressureHpa: 1009 };

/** A made-up station at the first sample place. It uses neither the network nor the keystore. */
export const sampleStation: StationSource = {
  beta: false,
  fields: [],
  pollEvery: MINUTE,
  async list() {
    const [place] = samplePlaces();
    const position = positionOf(place?.lat, place?.lon);
    return [{ ref: 'reading', name: t('station.provider.sample'), position, shared: false }];
  },
  async read(_, answer) {
    if (answer === 'refusal') throw new StationError(problemOfStatus(401));
    if (answer === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT));
      throw new StationError('timeout');
    }
    const time = Date.now();
    return {
      reading: readingOf({ time, ...READING }),
      rain24hMm: 0,
      pm25: { time, microgramsPerM3: 58, basis: 'nowcast', sample: true },
    };
  },
};
