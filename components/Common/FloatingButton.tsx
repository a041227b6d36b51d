import type {FC} from 'react';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {Icon} from './Icon';
import type {Action} from './TextButton';
import {Touchable} from './Touchable';

const BUTTON_SIZE = 58;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

export const FloatingButton: FC<Action> = ({label, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[layout.center, styles.button]}>
      <Icon name="add" size={22} color="onPrimary" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
