import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { appVersion } from '@/device/appInfo';
import { addSamplePlaces, removeSamplePlaces, usePlaces } from '@/stores/places';
import { changeSettings, useSettings } from '@/stores/settings';

import { Action } from '../kit/Action';
import { Fact } from '../kit/Fact';
import { Page } from '../kit/Page';
import { Toggle } from '../kit/Toggle';
import { CHOICE_NAMES, CHOICES } from './choices';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { places } = usePlaces();
  return (
    <Page title={t('tabs.settings')}>
      <View style={styles.rows}>
        {CHOICE_NAMES.map((name) => {
          const chosen = CHOICES[name](settings, places).find((option) => option.chosen);
          return (
            chosen && (
              <Fact
                key={name}
                name={t(`settings.choice.${name}`)}
                value={chosen.label}
                onPress={() => router.push(`/settings/${name}`)}
              />
            )
          );
        })}
      </View>
      <View style={styles.actions}>
        <Toggle
          label={t('settings.inverted')}
          on={settings.inverted}
          onChange={(inverted) => changeSettings({ inverted })}
        />
        <Toggle
          label={t('settings.samples')}
          on={places.some((place) => place.sample)}
          onChange={(on) => (on ? addSamplePlaces() : removeSamplePlaces())}
        />
        <Action label={t('settings.privacy.title')} onPress={() => router.push('/settings/privacy')} />
        <Action label={t('settings.credits.title')} onPress={() => router.push('/settings/credits')} />
      </View>
      <Fact name={t('settings.version')} value={appVersion} />
    </Page>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 22 },
  actions: { gap: 12 },
});
