import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spoken } from '@/locales/values';

import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Press } from '../kit/Press';
import { Txt } from '../kit/Txt';

/** Each has its words in `settings.credits`. A link opens in the browser; the app never calls these hosts. */
const CREDITS = [
  ['nws', 'https://www.weather.gov/disclaimer'],
  ['eccc', 'https://eccc-msc.github.io/open-data/licence/readme_en/'],
  ['geoNames', 'https://www.geonames.org/'],
  ['zones', 'https://www.openstreetmap.org/copyright'],
  ['borders', 'https://github.com/rapideditor/country-coder'],
  ['naturalEarth', 'https://www.naturalearthdata.com/'],
  ['census', 'https://www.census.gov/'],
  ['usFires', 'https://www.mtbs.gov/'],
  ['canadaFires', 'https://open.canada.ca/en/open-government-licence-canada'],
  ['bcFires', 'https://catalogue.data.gov.bc.ca/'],
  ['mapLibre', 'https://maplibre.org/'],
  ['font', 'https://public-sans.digital.gov/'],
  ['weatherIcons', 'https://github.com/erikflowers/weather-icons'],
  ['materialIcons', 'https://github.com/google/material-design-icons'],
  ['style', 'https://github.com/vandamd/weather'],
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.credits.title')} back>
      {CREDITS.map(([credit, url]) => {
        const { use, name, terms } = t(`settings.credits.${credit}`, { returnObjects: true });
        return (
          <Press key={credit} role="link" label={spoken(use, name, terms)} onPress={() => openURL(url)}>
            <Txt size="caption">{use}</Txt>
            <Txt size="value">{name}</Txt>
            <Note style={styles.link}>{terms}</Note>
          </Press>
        );
      })}
      <Note>{t('settings.credits.noEndorsement')}</Note>
    </Page>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
