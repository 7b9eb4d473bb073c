import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Press, type PressProps } from './Press';
import type { TextSize } from './theme';
import { Txt } from './Txt';

/** A button that is only its words. Large ones stand as rows; small ones are underlined like links. */
export function Action({
  size = 'row',
  color,
  ...press
}: PressProps & { size?: TextSize; color?: string }): ReactNode {
  return (
    <Press {...press}>
      <Txt size={size} color={color} style={size !== 'row' && styles.underlined}>
        {press.label}
      </Txt>
    </Press>
  );
}

/** What a card shows when its source has failed. */
export function Retry({ busy, onPress }: { busy?: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <Action size="body" label={t(busy ? 'loading' : 'retry')} aria-busy={busy} onPress={onPress} />;
}

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  size?: TextSize;
  /** Shown at the far end of the row, such as a tag. Say the same in `hint`. */
  trailing?: ReactNode;
  hint?: string;
}

/** One of several options, inside a View with the role "radiogroup". The chosen one is underlined. */
export function Choice({ label, chosen, onPress, size = 'row', trailing, hint }: ChoiceProps): ReactNode {
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      label={hint ? `${label}, ${hint}` : label}
      onPress={onPress}
      style={styles.choice}
    >
      <Txt size={size} style={[styles.words, chosen && styles.underlined]}>
        {label}
      </Txt>
      {trailing}
    </Press>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    maxWidth: '100%',
  },
  words: { flexShrink: 1, minWidth: 0 },
});
