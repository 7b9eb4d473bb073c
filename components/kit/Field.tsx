import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { TARGET, usePalette } from './theme';
import { textStyles, Txt } from './Txt';

interface FieldProps extends TextInputProps {
  label: string;
  help?: string;
  error?: string | null;
  /** A button at the end of the line. */
  trailing?: ReactNode;
}

export function Field({ label, help, error, trailing, ...input }: FieldProps): ReactNode {
  const { ink, muted, level } = usePalette();
  return (
    <View style={styles.field}>
      <Txt size="caption" aria-hidden>
        {label}
      </Txt>
      <View style={[styles.line, { borderColor: error ? level.Critical : ink }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={muted}
          cursorColor={ink}
          {...input}
          style={[textStyles.value, styles.input, { color: ink }]}
        />
        {trailing}
      </View>
      {error && (
        <Txt size="caption" role="alert" color={level.Critical}>
          {error}
        </Txt>
      )}
      {help && (
        <Txt size="fine" muted>
          {help}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  input: { flex: 1, minWidth: 0, minHeight: TARGET, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
