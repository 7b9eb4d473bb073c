import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type RecordKind, WORLD } from '@/domain/features';
import type { Location } from '@/domain/location';
import { formatRecordCount } from '@/locales/recordFiles';
import { formatAge } from '@/locales/times';
import { dotted } from '@/locales/values';
import { useNow } from '@/stores/clock';
import { featuresInView, loadFeatureLayer } from '@/stores/featureLayers';
import type { RecordFile } from '@/stores/fireFeatures';
import { useSelectedPlace } from '@/stores/places';

import { Action } from '../kit/Action';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Line, Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { openSection } from '../shell/SectionNav';

async function showNearest(kind: RecordKind, place: Location): Promise<void> {
  await loadFeatureLayer(kind, place);
  const nearest = featuresInView([kind], WORLD, place).find(({ origin }) => origin === 'own');
  openSection(nearest ? `/maps?feature=${nearest.id}` : '/maps');
}

export function RecordFileRow({ file, onRemove }: { file: RecordFile; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const place = useSelectedPlace();
  const { kind, name, count, asOf, openedAt } = file;
  const newest =
    asOf === null ? t('records.files.undated') : t('records.files.newest', { age: formatAge(asOf, now) });
  return (
    <Section title={t(`records.layer.${kind}`)} testID={`file-${kind}`}>
      <Txt size="value">{name}</Txt>
      <Txt size="caption">{dotted(formatRecordCount(count), kind !== 'burnScar' && newest)}</Txt>
      <Note>{t('records.files.openedAge', { age: formatAge(openedAt, now) })}</Note>
      <Line style={styles.actions}>
        {place && (
          <Action size="body" label={t('records.files.show')} onPress={() => void showNearest(kind, place)} />
        )}
        <Press label={t('records.files.removeNamed', { name })} onPress={onRemove}>
          <Txt style={styles.link}>{t('records.files.remove')}</Txt>
        </Press>
      </Line>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 24 },
  link: { textDecorationLine: 'underline' },
});
