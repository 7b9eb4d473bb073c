import Eye from '@material-design-icons/svg/filled/visibility.svg';
import EyeOff from '@material-design-icons/svg/filled/visibility_off.svg';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform, type TextInputProps } from 'react-native';

import type { CredentialField } from '@/domain/station';

import { Field } from '../kit/Field';
import { IconButton } from '../kit/Icon';

interface KeyFieldProps extends TextInputProps {
  field: CredentialField;
  error: string | undefined;
}

export function KeyField({ field, ...input }: KeyFieldProps): ReactNode {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const label = t(`station.field.${field}`);
  const isSecret = field !== 'stationId';
  const masked = isSecret && !revealed;

  useEffect(() => {
    // The app switcher keeps a picture of the screen.
    const watching = AppState.addEventListener('change', () => setRevealed(false));
    return () => watching.remove();
  }, []);

  return (
    <Field
      {...input}
      label={label}
      secureTextEntry={masked}
      autoCapitalize={isSecret ? 'none' : 'characters'}
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      // Android keyboards learn what is typed into any other kind of unmasked field.
      keyboardType={Platform.OS === 'android' && revealed ? 'visible-password' : undefined}
      returnKeyType="go"
      trailing={
        isSecret && (
          <IconButton
            glyph={masked ? Eye : EyeOff}
            size={24}
            label={t(masked ? 'station.show' : 'station.hide', { field: label })}
            onPress={() => setRevealed(masked)}
          />
        )
      }
    />
  );
}
