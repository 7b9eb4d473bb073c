import Pause from '@material-design-icons/svg/filled/pause.svg';
import Play from '@material-design-icons/svg/filled/play_arrow.svg';
import Later from '@material-design-icons/svg/filled/skip_next.svg';
import Earlier from '@material-design-icons/svg/filled/skip_previous.svg';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Imagery, isForecast } from '@/domain/mapImagery';
import { type ImageryLayer, SATELLITE_WINDOWS } from '@/domain/mapLayers';
import { formatMoment } from '@/locales/times';
import { spoken } from '@/locales/values';
import { changeMapPrefs, useMapPrefs } from '@/stores/mapPrefs';

import { Choice } from '../kit/Action';
import { IconButton } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { COLUMN_WIDTH, TARGET, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { ImageryLegend } from './Legend';
import type { Playback } from './usePlayback';

interface TimelineProps {
  layer: ImageryLayer;
  imagery: Imagery;
  playback: Playback;
  zone: string;
}

export function Timeline({ layer, imagery, playback, zone }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { page, ink, muted } = usePalette();
  const times = useTimeContext(zone);
  const { frame, index, playing, toggle, seek } = playback;
  const { frames } = imagery;
  if (!frame) return null;

  const time = formatMoment(frame.time, times);
  const forecast = isForecast(frame, Math.max(times.now, imagery.fetchedAt)) && t('map.timeline.forecast');
  const [start, end] = [frames[0], frames.at(-1)].map((edge) => formatMoment((edge ?? frame).time, times));
  return (
    <View testID="timeline" style={[styles.timeline, { backgroundColor: page, borderColor: ink }]}>
      <Line spread>
        <Line style={styles.moment}>
          <Txt testID="frame-time">{time}</Txt>
          {imagery.sample && <Tag>{t('sample')}</Tag>}
          {forecast && <Tag>{forecast}</Tag>}
        </Line>
        {layer === 'satellite' && <SatelliteWindows />}
      </Line>
      <View style={styles.row}>
        <IconButton
          glyph={playing ? Pause : Play}
          label={t(playing ? 'map.timeline.pause' : 'map.timeline.play')}
          onPress={toggle}
        />
        <IconButton
          glyph={Earlier}
          size={22}
          label={t('map.timeline.earlier')}
          onPress={() => seek(index - 1)}
        />
        <View style={styles.track}>
          <Slider
            // The phone's slider is a bare native view, which reads no aria-* props.
            accessibilityLabel={t('map.timeline.label')}
            accessibilityValue={{ text: spoken(time, forecast) }}
            aria-valuemin={0}
            aria-valuemax={frames.length - 1}
            aria-valuenow={index}
            aria-valuetext={spoken(time, forecast)}
            value={index}
            maximumValue={frames.length - 1}
            step={1}
            tapToSeek
            onValueChange={(at) => at !== index && seek(at)}
            minimumTrackTintColor={ink}
            maximumTrackTintColor={muted}
            thumbTintColor={ink}
            style={styles.slider}
          />
        </View>
        <IconButton glyph={Later} size={22} label={t('map.timeline.later')} onPress={() => seek(index + 1)} />
      </View>
      <Line spread>
        <Note testID="timeline-start">{start}</Note>
        <Note testID="timeline-end">{end}</Note>
      </Line>
      {layer !== 'satellite' && <ImageryLegend layer={layer} />}
    </View>
  );
}

function SatelliteWindows(): ReactNode {
  const { t } = useTranslation();
  const chosen = useMapPrefs((prefs) => prefs.satWindowH);
  return (
    <View role="radiogroup" aria-label={t('map.timeline.window')} style={styles.row}>
      {SATELLITE_WINDOWS.map((count) => (
        <Choice
          key={count}
          size="body"
          label={t('map.timeline.hours', { count })}
          chosen={count === chosen}
          onPress={() => changeMapPrefs({ satWindowH: count })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 2,
  },
  moment: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  slider: { height: TARGET },
});
