import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapFeature } from '@/domain/features';
import { whereabouts } from '@/domain/features/geometry';
import type { Location } from '@/domain/location';
import { formatGist, formatHeading, formatKind, formatTitle } from '@/locales/features';
import { dotted, formatNumber, spoken } from '@/locales/values';
import { useNow } from '@/stores/clock';

import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { useLayout } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';

export interface FeatureListProps {
  /** Nearest first, from `featuresInView`. */
  features: readonly MapFeature[];
  place: Location;
  onSelect(feature: MapFeature): void;
}

/** Fills its parent and scrolls by itself, with its own margins. */
export function FeatureList({ features, place, onSelect }: FeatureListProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const count = features.length;
  return (
    <FlashList
      testID="feature-list"
      data={features}
      extraData={place}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: 12 }}
      ListHeaderComponent={
        <Txt size="caption" muted>
          {count > 0
            ? t('records.list.count', { count, total: formatNumber(count) })
            : t('records.list.empty')}
        </Txt>
      }
      renderItem={({ item }) => <FeatureRow feature={item} place={place} onSelect={onSelect} />}
    />
  );
}

function FeatureRow({
  feature,
  place,
  onSelect,
}: Omit<FeatureListProps, 'features'> & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const title = formatTitle(feature);
  const sample = feature.origin === 'sample' && t('sample');
  const where = [formatKind(feature), formatHeading(whereabouts(feature.geometry, place), units)];
  const gist = formatGist(feature, useNow());
  return (
    <Press label={spoken(title, sample, ...where, gist)} onPress={() => onSelect(feature)} style={styles.row}>
      <Line spread>
        <Txt size="value" style={styles.title}>
          {title}
        </Txt>
        {sample && <Tag>{sample}</Tag>}
      </Line>
      <Txt size="caption">{dotted(...where)}</Txt>
      {gist !== '' && <Note>{gist}</Note>}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  title: { flexShrink: 1 },
});
