import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Location } from '@/domain/location';

import { HomeScreen } from '../home/HomeScreen';
import { useLayout } from '../kit/theme';
import { AppFrame } from './AppFrame';
import { SectionNav } from './SectionNav';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function TopOfHome({ place }: { place: Location }): ReactNode {
  const { wide } = useLayout();
  return (
    <SafeAreaInsetsContext value={initialWindowMetrics?.insets ?? NO_INSETS}>
      <View aria-hidden style={styles.cover}>
        <AppFrame pathname="/">
          <HomeScreen place={place} topOnly />
          {!wide && <SectionNav pathname="/" />}
        </AppFrame>
      </View>
    </SafeAreaInsetsContext>
  );
}

/** Home as it is about to be, drawn without the router. If it throws, the real screen reports it. */
export class FirstFrame extends Component<{ place: Location }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  render(): ReactNode {
    return !this.state.failed && <TopOfHome place={this.props.place} />;
  }
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
