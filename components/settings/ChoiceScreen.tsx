import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaces } from '@/stores/places';
import { changeSettings, useSettings } from '@/stores/settings';

import { Choice } from '../kit/Action';
import { goBack } from '../kit/Header';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { CHOICE_NAMES, CHOICES } from './choices';

export function ChoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { choice } = useLocalSearchParams<{ choice: string }>();
  const settings = useSettings();
  const { places } = usePlaces();
  const name = CHOICE_NAMES.find((known) => known === choice);
  const options = name ? CHOICES[name](settings, places) : [];
  if (!name || options.length === 0) return <Redirect href="/settings" />;

  const title = t(`settings.choice.${name}`);
  return (
    <Page title={title} back>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ label, chosen, change }, index) => (
          <Choice
            key={index}
            label={label}
            chosen={chosen}
            onPress={() => {
              changeSettings(change);
              goBack();
            }}
          />
        ))}
      </View>
      {(name === 'wind' || name === 'widgets') && <Note>{t(`settings.note.${name}`)}</Note>}
    </Page>
  );
}

const styles = StyleSheet.create({
  options: { gap: 16 },
});
