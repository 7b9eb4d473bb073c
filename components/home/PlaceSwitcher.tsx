import Expand from '@material-design-icons/svg/filled/expand_more.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../kit/Icon';
import { Press } from '../kit/Press';
import { Txt } from '../kit/Txt';
import { openSection } from '../shell/SectionNav';

export function PlaceSwitcher({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Press
      label={t('home.switchPlace', { name })}
      onPress={() => openSection('/locations')}
      style={styles.switcher}
    >
      <Txt size="header" centered numberOfLines={2} style={styles.name}>
        {name}
      </Txt>
      <Icon glyph={Expand} />
    </Press>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
