import { SIGN_IN_CODE_LENGTH } from '@gabarit/core/schemas/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADII, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange(code: string): void;
}

/** One cell per digit, under a single invisible input, so that paste, autofill and screen readers work as usual. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.code.label', { length: SIGN_IN_CODE_LENGTH });
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;
  const inactiveBorderColor = error ? tones.error.text : colors.border;

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <View>
        <Row gap="xs" aria-hidden>
          {DIGIT_INDEXES.map((index) => {
            const borderColor = index === activeIndex ? tones.brand.solid : inactiveBorderColor;
            return (
              <View key={index} style={[styles.cell, { borderColor, backgroundColor: colors.background }]}>
                <AppText variant="figure">{code[index]}</AppText>
              </View>
            );
          })}
        </Row>
        <TextInput
          aria-label={label}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus
          style={styles.input}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error ? (
        <AppText variant="caption" role="alert" color={tones.error.text}>
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_SIZES.large,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
