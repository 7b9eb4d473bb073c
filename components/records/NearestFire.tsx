import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { nearbyFires } from '@/domain/features/fires';
import { whereabouts } from '@/domain/features/geometry';
import type { Location } from '@/domain/location';
import { formatGist, formatHeading } from '@/locales/features';
import { dotted, spoken } from '@/locales/values';
import { useNow } from '@/stores/clock';
import { retryFeatureLayer, useFeatureLayers } from '@/stores/featureLayers';

import { Retry } from '../kit/Action';
import { Icon } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Section } from '../kit/Section';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';
import { openSection } from '../shell/SectionNav';

const KINDS = ['incident', 'perimeter'] as const;

export function NearestFire({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const { level } = usePalette();
  const units = useUnits();
  const now = useNow();
  const { incident, perimeter } = useFeatureLayers(place, KINDS);
  const [fire] = useMemo(
    () => nearbyFires([incident, perimeter], place, now),
    [incident, perimeter, place, now],
  );

  if (!fire) {
    const failed = incident.status === 'failed' || perimeter.status === 'failed';
    return (
      failed && (
        <Section title={t('records.nearby.title')}>
          <Retry onPress={() => KINDS.forEach((kind) => retryFeatureLayer(kind, place))} />
        </Section>
      )
    );
  }

  const where = whereabouts(fire.geometry, place);
  const name = fire.props.name ?? t('records.nearby.unnamed');
  const line = where.inside
    ? t('records.nearby.inside', { name })
    : t('records.nearby.line', { name, heading: formatHeading(where, units) });
  const gist = dotted(formatGist(fire, now), t('records.nearby.source'));
  return (
    <Press
      label={spoken(line, gist)}
      onPress={() => openSection(`/maps?feature=${fire.id}`)}
      style={styles.row}
      testID="nearby-fire"
    >
      <View style={styles.words}>
        <Txt color={level.Critical}>{line}</Txt>
        <Note>{gist}</Note>
      </View>
      <Icon glyph={Chevron} size={28} />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
