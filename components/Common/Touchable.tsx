import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE, PRESSED_OPACITY} from '../../styles/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a minimum size and a pressed state. */
export const Touchable: FC<TouchableProps> = ({
  label,
  role = 'button',
  style,
  ...pressableProps
}) => (
  <Pressable
    {...pressableProps}
    role={role}
    aria-label={label}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: PRESSED_OPACITY},
});
