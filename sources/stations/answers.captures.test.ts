import { describeAnswer } from '@/scripts/inspect/station';
import { captureJson, hasCaptures } from '@/testing/captures';

import * as davis from './davis/answers';
import * as netatmo from './netatmo/answers';

const capture = (name) => captureJson(`stations/${name}.json`);
const inspect = (name) => describeAnswer(name.split('/')[0], capture(name));
const near = (value) => (value === null ? null : expect.closeTo(value, 1));

(hasCaptures ? describe : describe.skip)('recorded station answers', () => {
  test.each([
    ['ambient/devices_outdoor_with_coords', 1609454340, 17, 47, 2.01, 1015.71],
    ['ambient/devices_indoor_only_no_coords', 1546889640, null, null, null, 1018.96],
    ['ambient/history_limit_1', 1736359800, -0.78, 56, 0.98, 1028.31],
    ['ambient/history_two_records', 1547094300, 1.11, 49, 0.72, 1028.78],
    ['ambient/realtime_subscribed_indoor_pm25', 1642631880, -6.11, 87, 0.09, 1014.32],
    ['tempest/observation_full_high_altitude', 1708994629, 10.5, 22, 1.4, 1006.2],
    ['tempest/observation_missing_rain_fields', 1750149711, 21.1, 62, 0.9, 1025.1],
    ['tempest/observation_missing_wind_edited', 1750149711, 21.1, 62, null, 1025.1],
    ['tempest/observation_missing_temperature_edited', 1750149711, null, 62, null, null],
    ['tempest/observation_offline_empty_obs', null, null, null, null, null],
    ['davis/current_console_type23', 1735386900, 4.5, 2.8, 0.94, 1022.05],
    ['davis/current_legacy_type2', 1591894200, 24.22, 81, 7.6, 1014.22],
    ['davis/current_live_two_transmitters_vendor_sample', 1558741927, 22.94, 42.7, 1.59, 1002.71],
    ['davis/current_live_type10_with_airlink', 1677903621, 0.11, 95.5, 0, 1001.96],
    ['netatmo/stations_many_mixed', 1559413157, 28.6, 24, 1.11, 1017.3],
    ['netatmo/stations_one_unreachable', 1559413157, 28.6, 24, 1.11, 1017.3],
    ['pws/current_imperial_decimal', 1736360004, 1.39, 48, 0, 1023.71],
    ['pws/current_metric_integers', 1579005970, 9, 86, 6.11, 1004.44],
    ['pws/current_metric_si_integers', 1567473359, 23, 67, 3, 1010.84],
  ])('%s', (name, seconds, tempC, rh, windMs, pressureHpa) => {
    expect(inspect(name)).toMatchObject({
      time: seconds && new Date(seconds * 1000).toISOString(),
      tempC: near(tempC),
      rh,
      windMs: near(windMs),
      pressureHpa: near(pressureHpa),
      pm25: name.endsWith('airlink') ? near(28.16) : null,
    });
  });

  test.each([
    ['ambient/error_401_application_key_invalid', 'authError'],
    ['tempest/error_401_unauthorized', 'authError'],
    ['tempest/error_internal', 'offline'],
    ['davis/error_401_secret_header_missing', 'authError'],
    ['netatmo/error_code3_token_expired', 'refused'],
    ['netatmo/error_code13_scope', 'scope'],
    ['netatmo/token_error_400_invalid_grant', 'authError'],
    ['netatmo/error_429_code26_usage', 'offline'],
    ['netatmo/error_too_many_connections', 'offline'],
    ['pws/error_401_invalid_api_key', 'authError'],
  ])('%s is %s', (name, verdict) => {
    expect(() => inspect(name)).toThrow(verdict);
  });

  test('lists and tokens', () => {
    expect(inspect('tempest/stations_list').stationsListed).toBe(1);
    expect(inspect('tempest/station_by_id_empty').stationsListed).toBe(0);
    const listed = davis.parseStations(capture('davis/stations_owned_and_shared'));
    expect(listed).toHaveLength(10);
    expect(listed[0]).toMatchObject({ shared: true, position: { lat: 60.1111, lon: 15.1111 } });
    const mixed = netatmo.parseStations(capture('netatmo/stations_many_mixed'));
    expect(mixed.map(({ report }) => report.reading.tempC)).toEqual([28.6, null, null, 6.4, null, null, 7.8]);
    expect(mixed[1].position).toEqual({ lat: -42.1234, lon: 147.1234 });
    expect(netatmo.parseTokens(capture('netatmo/token_success')).refreshToken).toContain('refresh');
  });
});
