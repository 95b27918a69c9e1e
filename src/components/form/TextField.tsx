import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';

interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` in the app's font and colours, without a frame. It fills a row. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, themeName } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
    />
  );
}

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** A button inside the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.note}>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="danger" style={styles.note}>
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  note: { paddingHorizontal: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Centres a single line. iOS aligns multiline text to the top.
  multilineInput: { paddingTop: 13, paddingBottom: 13 },
}));
