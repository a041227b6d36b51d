import type {FC} from 'react';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {DISABLED_OPACITY, radius, type ColorName} from '../../styles/tokens';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  disabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isFilled = false,
  disabled = false,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        layout.center,
        isFilled && styles.filled,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  filled: {
    width: 50,
    height: 50,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  disabled: {opacity: DISABLED_OPACITY},
}));
