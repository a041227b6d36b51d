import type {FC} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useColors} from '../../styles/theme';
import {radius, spacing, type ColorName} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  {foreground: ColorName; background: ColorName}
> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primary', background: 'primaryTint'},
  danger: {foreground: 'onPrimary', background: 'danger'},
  disabled: {foreground: 'textSecondary', background: 'surfaceMuted'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  style,
}) => {
  const colors = useColors();
  const {foreground, background} =
    VARIANT_COLORS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={17} color={foreground} />}
      <AppText variant="headline" color={foreground} centered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
