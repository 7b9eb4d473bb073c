import * as z from 'zod/mini';

import { possible } from '@/domain/forecast';
import { StationError, type StationReport } from '@/domain/station';

import { listOrEmpty, number, text } from '../../lenient';
import {
  epochSeconds,
  fahrenheit,
  identifier,
  inHg,
  mph,
  parseAnswer,
  parseList,
  pm25Of,
  positionOf,
  problemOfStatus,
  readingOf,
  type SensorValues,
} from '../answers';
import type { ListedStation } from '../types';

const stationSchema = z.object({
  station_id: identifier,
  station_name: text,
  latitude: number,
  longitude: number,
  relationship_type: text,
});

export function parseStations(body: unknown): ListedStation[] {
  const { stations } = parseAnswer(z.object({ stations: z.unknown() }), body);
  return parseList(stationSchema, stations).map((station) => ({
    ref: station.station_id,
    name: station.station_name,
    position: positionOf(station.latitude, station.longitude),
    shared: station.relationship_type === 'Shared',
  }));
}

// Each value has one name on WeatherLink Live and the Console, and another on older loggers.
const recordSchema = z.object({
  ts: epochSeconds,
  tx_id: number,
  rx_state: number,
  temp: fahrenheit,
  temp_out: fahrenheit,
  hum: number,
  hum_out: number,
  dew_point: fahrenheit,
  wind_speed_avg_last_10_min: mph,
  wind_speed_10_min_avg: mph,
  wind_speed_last: mph,
  wind_speed: mph,
  wind_speed_hi_last_10_min: mph,
  wind_gust_10_min: mph,
  wind_dir_scalar_avg_last_10_min: number,
  wind_dir_last: number,
  wind_dir: number,
  bar_sea_level: inHg,
  bar: inHg,
  uv_index: number,
  uv: number,
  rainfall_last_24_hr_mm: number,
  rain_24_hr_mm: number,
  last_report_time: epochSeconds,
  pm_2p5_nowcast: number,
  pm_2p5_1_hour: number,
  pm_2p5: number,
});
type SensorRecord = z.infer<typeof recordSchema>;

const sensorSchema = z.object({
  sensor_type: number,
  data_structure_type: z.number(),
  data: listOrEmpty(recordSchema),
});

const OUTDOOR_STRUCTURES = [1, 2, 6, 10, 23];
const BAROMETER = 242;
const OUTDOOR_AIRLINK = 323;
const TRANSMITTER_LOST = 2;

const outdoorValues = (record: SensorRecord): SensorValues => ({
  time: record.ts,
  tempC: record.temp_out ?? record.temp,
  rh: record.hum_out ?? record.hum,
  dewC: record.dew_point,
  windMs:
    record.wind_speed_avg_last_10_min ??
    record.wind_speed_10_min_avg ??
    record.wind_speed_last ??
    record.wind_speed,
  gustMs: record.wind_speed_hi_last_10_min ?? record.wind_gust_10_min,
  windDirDeg: record.wind_dir_scalar_avg_last_10_min ?? record.wind_dir_last ?? record.wind_dir,
  pressureHpa: record.bar,
  uv: record.uv_index ?? record.uv,
});

export function parseReport(body: unknown): StationReport {
  const sensors = parseList(sensorSchema, parseAnswer(z.object({ sensors: z.unknown() }), body).sensors);
  const recordsOfType = (type: number): SensorRecord[] =>
    sensors.filter((sensor) => sensor.sensor_type === type).flatMap((sensor) => sensor.data);

  // Sensors come in no set order, and wind can be on another transmitter than temperature.
  const outdoors = sensors
    .filter((sensor) => OUTDOOR_STRUCTURES.includes(sensor.data_structure_type))
    .flatMap((sensor) => sensor.data)
    .filter((record) => record.rx_state !== TRANSMITTER_LOST)
    .sort((a, b) => (a.tx_id ?? 0) - (b.tx_id ?? 0));
  const reading = readingOf(
    ...outdoors.map(outdoorValues),
    ...recordsOfType(BAROMETER).map((record) => ({ time: record.ts, pressureHpa: record.bar_sea_level })),
  );
  const rain = outdoors.find((record) => record.ts === reading?.time);
  const [air] = recordsOfType(OUTDOOR_AIRLINK);
  return {
    reading,
    rain24hMm: possible('precipMm', rain?.rainfall_last_24_hr_mm ?? rain?.rain_24_hr_mm),
    pm25: air
      ? pm25Of(air.last_report_time ?? air.ts, {
          nowcast: air.pm_2p5_nowcast,
          hourMean: air.pm_2p5_1_hour,
          latest: air.pm_2p5,
        })
      : null,
  };
}

/** `code` is an HTTP status, as a number or a string. */
export function complaint(body: unknown): StationError | null {
  const code = Number(z.object({ code: identifier }).safeParse(body).data?.code);
  return code >= 400 && code < 600 ? new StationError(problemOfStatus(code)) : null;
}
