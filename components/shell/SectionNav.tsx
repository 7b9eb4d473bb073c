import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../kit/Icon';
import { Press } from '../kit/Press';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { sectionOf, SECTIONS } from './sections';

/** Goes to a tab from anywhere, closing any detail screens above the tabs. */
export function openSection(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** The five sections: icons along the bottom, or a labelled sidebar. */
export function SectionNav({ pathname, sidebar }: { pathname: string; sidebar?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { ink, muted, page, faint } = usePalette();
  const insets = useSafeAreaInsets();
  const open = sectionOf(pathname);
  return (
    <View
      role="tablist"
      aria-label={t('tabs.title')}
      style={[
        sidebar ? styles.sidebar : styles.bar,
        { backgroundColor: page, borderColor: faint, paddingBottom: insets.bottom },
      ]}
    >
      {SECTIONS.map((section) => {
        const color = section === open ? ink : muted;
        const label = t(`tabs.${section.name}`);
        return (
          <Press
            key={section.name}
            role="tab"
            aria-selected={section === open}
            label={label}
            onPress={() => openSection(section.path)}
            style={sidebar ? styles.sidebarItem : styles.barItem}
          >
            <Icon glyph={section.glyph} size={sidebar ? 28 : 34} color={color} />
            {sidebar ? (
              <Txt size="header" color={color} style={section === open && styles.underlined}>
                {label}
              </Txt>
            ) : (
              <View style={[styles.marker, section === open && { backgroundColor: ink }]} />
            )}
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  barItem: { flex: 1, alignItems: 'center', paddingTop: 10, paddingBottom: 6, gap: 3 },
  marker: { width: 18, height: 2 },
  sidebar: { minWidth: 220, paddingTop: 60, paddingHorizontal: 28, gap: 12, borderRightWidth: 1 },
  sidebarItem: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 14 },
  underlined: { textDecorationLine: 'underline' },
});
