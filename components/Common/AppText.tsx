import type {FC} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors} from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A work's colour; it overrides `color`. */
  tint?: string;
  centered?: boolean;
}

export const AppText: FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  tint,
  centered = false,
  style,
  ...textProps
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: tint ?? colors[color]},
        centered && styles.centered,
        style,
      ]}
    />
  );
};

/** Secondary text in the caption size. */
export const Caption: FC<AppTextProps> = props => (
  <AppText variant="caption" color="textSecondary" {...props} />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, includeFontPadding: false},
  centered: {textAlign: 'center'},
});
