import type {FC, ReactNode} from 'react';
// React Native's Pressable would still fire at the end of a swipe.
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {layout} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {PRESSED_OPACITY, spacing} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import type {MenuAction} from '../../Modals/ActionSheet';

interface SwipeActionsProps {
  actions: MenuAction[];
  progress: SharedValue<number>;
  swipeable: SwipeableMethods;
}

const SwipeActions: FC<SwipeActionsProps> = ({
  actions,
  progress,
  swipeable,
}) => {
  const styles = useStyles();
  // Behind a closed row, the actions would tint its rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.actions, visibilityStyle]}>
      {actions.map(action => (
        <Pressable
          key={action.icon}
          onPress={() => {
            swipeable.close();
            action.onPress();
          }}
          style={({pressed}) => [
            layout.center,
            styles.action,
            action.isDestructive && styles.destructiveAction,
            pressed && styles.pressedAction,
          ]}>
          <Icon name={action.icon} color="onPrimary" />
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {action.label}
          </AppText>
        </Pressable>
      ))}
    </Animated.View>
  );
};

interface SwipeRowProps {
  label: string;
  /** Revealed by a swipe, and offered to screen readers as accessibility actions. */
  actions: MenuAction[];
  onPress: () => void;
  children: ReactNode;
}

export const SwipeRow: FC<SwipeRowProps> = ({
  label,
  actions,
  onPress,
  children,
}) => {
  const styles = useStyles();

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(progress, _translation, swipeable) => (
        <SwipeActions
          actions={actions}
          progress={progress}
          swipeable={swipeable}
        />
      )}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={actions.map(action => ({
          name: action.icon,
          label: action.label,
        }))}
        onAccessibilityAction={event =>
          actions
            .find(action => action.icon === event.nativeEvent.actionName)
            ?.onPress()
        }
        onPress={onPress}
        style={({pressed}) => [
          layout.row,
          styles.row,
          pressed && styles.pressedRow,
        ]}>
        {children}
      </Pressable>
    </Swipeable>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  pressedRow: {backgroundColor: colors.background},
  actions: {flexDirection: 'row'},
  action: {
    width: 76,
    height: '100%',
    gap: spacing.xs,
    backgroundColor: colors.primary,
  },
  destructiveAction: {backgroundColor: colors.danger},
  pressedAction: {opacity: PRESSED_OPACITY},
}));
