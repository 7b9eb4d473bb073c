import BackArrow from '@material-design-icons/svg/filled/arrow_back_ios_new.svg';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Icon';
import { TARGET } from './theme';
import { Txt } from './Txt';

export interface HeaderProps {
  /** Text, or a control that stands in the title's place. */
  title: ReactNode;
  back?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

/** After a deep link there is nothing to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function Header({ title, back, left, right }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {back ? <IconButton glyph={BackArrow} size={22} label={t('back')} onPress={goBack} /> : left}
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Txt size="header" role="heading" centered numberOfLines={2}>
            {title}
          </Txt>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 10 },
  side: { minWidth: TARGET },
  title: { flex: 1, alignItems: 'center' },
});
