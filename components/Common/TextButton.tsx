import type {FC} from 'react';
import {layout} from '../../styles/layout';
import type {ColorName, TextVariant} from '../../styles/tokens';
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
}

export const TextButton: FC<TextButtonProps> = ({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  variant = 'bodyBold',
  disabled = false,
}) => (
  <Touchable
    label={accessibilityLabel}
    onPress={onPress}
    disabled={disabled}
    style={[layout.center, layout.shrink]}>
    <AppText variant={variant} color={disabled ? 'textSecondary' : color}>
      {label}
    </AppText>
  </Touchable>
);
