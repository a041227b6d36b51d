import {useState, type FC} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useFontScale} from '../../styles/layout';
import {createThemedStyles, useColors} from '../../styles/theme';
import {
  fontFamily,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
} from '../../styles/tokens';

const MIN_INLINE_WIDTH = 90;

// A controlled `value` and `maxLength` both break Japanese composition, so the
// field is uncontrolled and validation checks the length.
interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength'
> {
  /** The accessibility label. */
  label: string;
  /** Read once, on mount. */
  initialText: string;
  hasError?: boolean;
  /** Draws no box, and takes the free width of a wrapping row. */
  isInline?: boolean;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  initialText,
  hasError = false,
  isInline = false,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const [defaultValue] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      defaultValue={defaultValue}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isInline
          ? [styles.inlineField, {width: MIN_INLINE_WIDTH * fontScale}]
          : styles.field,
        isFocused && styles.focusedField,
        hasError && styles.invalidField,
        style,
      ]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    fontFamily: fontFamily.medium,
    fontSize: typography.headline.fontSize,
    color: colors.text,
  },
  inlineField: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    fontFamily: fontFamily.bold,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  focusedField: {borderColor: colors.primary},
  invalidField: {borderColor: colors.danger},
}));
