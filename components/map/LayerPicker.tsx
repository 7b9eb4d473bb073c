import Check from '@material-design-icons/svg/filled/check.svg';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FEATURE_KINDS } from '@/domain/features';
import type { Location } from '@/domain/location';
import type { Overlay } from '@/domain/mapLayers';
import { BASE_LAYERS } from '@/domain/settings';
import { formatAge } from '@/locales/times';
import { dotted } from '@/locales/values';
import { useNow } from '@/stores/clock';
import { retryFeatureLayer } from '@/stores/featureLayers';
import { chooseBaseLayer, switchOverlay } from '@/stores/mapPrefs';

import { Action, Choice, Retry } from '../kit/Action';
import { IconButton } from '../kit/Icon';
import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Line, Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { usePalette } from '../kit/theme';
import { featureStatus, warningStatus } from './layerStatus';
import { FeatureLegend, ImageryLegend, WarningLegend } from './Legend';
import { OverlayRow } from './OverlayRow';
import type { MapLayers } from './useMapLayers';

interface LayerPickerProps {
  place: Location;
  layers: MapLayers;
  onPick(layer: Overlay | 'imagery'): void;
  onDone(): void;
}

export function LayerPicker({ place, layers, onPick, onDone }: LayerPickerProps): ReactNode {
  const { t } = useTranslation();
  const { faint } = usePalette();
  const now = useNow();
  const { features, kinds, warnings, warningsOn } = layers;
  const change = (overlay: Overlay) => (on: boolean) => {
    switchOverlay(place, overlay, on);
    if (on) onPick(overlay);
  };
  return (
    <>
      <Page
        title={t('tabs.maps')}
        sample={place.sample}
        right={<IconButton glyph={Check} label={t('map.done')} onPress={onDone} />}
      >
        <BaseLayers layers={layers} onPick={() => onPick('imagery')} />
        <Section title={t('map.overlays')}>
          <Note>{t('map.noLiveFire')}</Note>
          <OverlayRow
            overlay="warnings"
            on={warningsOn}
            sample={place.sample}
            failed={warnings.status === 'failed'}
            status={warningStatus(warnings, place, now)}
            onChange={change('warnings')}
            onRetry={warnings.retry}
          >
            <WarningLegend areas={warnings.areas} />
          </OverlayRow>
          {FEATURE_KINDS.map((kind) => (
            <OverlayRow
              key={kind}
              overlay={kind}
              on={kinds.includes(kind)}
              sample={features[kind].sample}
              failed={features[kind].status === 'failed'}
              status={featureStatus(kind, features[kind], now)}
              onChange={change(kind)}
              onRetry={() => retryFeatureLayer(kind, place)}
            >
              <FeatureLegend kind={kind} />
            </OverlayRow>
          ))}
        </Section>
        <Section>
          <Action size="body" label={t('map.openRecords')} onPress={() => router.push('/maps/records')} />
          <Disclaimer />
          <Note>{t('map.credits')}</Note>
        </Section>
      </Page>
      <Action label={t('map.show')} onPress={onDone} style={[styles.show, { borderColor: faint }]} />
    </>
  );
}

function BaseLayers({ layers: { base, imagery }, onPick }: { layers: MapLayers; onPick(): void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const updated = imagery.data && t('map.state.updated', { age: formatAge(imagery.data.fetchedAt, now) });
  return (
    <Section title={t('map.baseLayer')}>
      <View role="radiogroup" aria-label={t('map.baseLayer')}>
        {BASE_LAYERS.map((layer) => {
          const sample = layer === 'fire' ? undefined : t('sample');
          const failed = layer === base && imagery.status === 'failed';
          return (
            <Line key={layer} spread style={failed && styles.failed}>
              <Choice
                label={t(`map.layer.${layer}`)}
                chosen={layer === base}
                hint={sample}
                onPress={() => {
                  chooseBaseLayer(layer);
                  onPick();
                }}
              />
              {sample && <Tag>{sample}</Tag>}
            </Line>
          );
        })}
      </View>
      <Note>{dotted(t(`map.layer.${base}`), t(`map.about.${base}`), updated)}</Note>
      {imagery.status === 'failed' ? (
        <Retry onPress={imagery.retry} />
      ) : (
        base !== 'fire' && <ImageryLegend layer={base} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  failed: { opacity: 0.65 },
  show: { alignItems: 'center', minHeight: 52, borderTopWidth: 1 },
});
