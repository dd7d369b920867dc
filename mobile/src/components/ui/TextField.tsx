import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { RADII, SPACING, TOUCH_SIZES, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  ref,
  label,
  icon,
  unit,
  trailing,
  hint,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const validBorderColor = isFocused ? tones.brand.solid : colors.border;
  const borderColor = error ? tones.error.text : validBorderColor;

  return (
    <Column gap="xs" style={containerStyle}>
      <AppText variant="label">{label}</AppText>
      {/* The whole frame takes the tap, because the input of a narrow field is too small a target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.frame, { borderColor, backgroundColor: colors.background }]}
        onPress={() => inputRef.current?.focus()}
      >
        {icon && <Icon name={icon} size={20} color={isFocused ? tones.brand.text : colors.mutedText} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? <AppText isMuted>{unit}</AppText> : null}
        {trailing}
      </Pressable>
      {error || hint ? (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? tones.error.text : colors.mutedText}
        >
          {error || hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZES.large,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
