import type {FC} from 'react';
import {layout} from '../../styles/layout';
import {
  MAX_FONT_SCALE,
  type ColorName,
  type TextVariant,
} from '../../styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  accessibilityLabel?: string;
  color?: ColorName;
  variant?: TextVariant;
  disabled?: boolean;
  maxFontScale?: number;
}

export const TextButton: FC<TextButtonProps> = ({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  variant = 'bodyBold',
  disabled = false,
  maxFontScale = MAX_FONT_SCALE,
}) => (
  <Touchable
    label={accessibilityLabel}
    onPress={onPress}
    disabled={disabled}
    style={[layout.center, layout.shrink]}>
    <AppText
      variant={variant}
      maxFontSizeMultiplier={maxFontScale}
      color={disabled ? 'textSecondary' : color}>
      {label}
    </AppText>
  </Touchable>
);
