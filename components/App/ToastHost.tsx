import {
  createContext,
  useEffect,
  useState,
  type FC,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown, FadeOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MascotTrigger} from '../../lib/Domain/entities';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Mascot} from '../Common/Mascot';
import {TextButton, type Action} from '../Common/TextButton';

const TIMEOUT_MILLISECONDS = 4500;
const ACTION_TIMEOUT_MILLISECONDS = 8000;
/** Clears the tab bar and a screen's footer buttons. */
const BOTTOM_OFFSET = 74;

export interface Toast {
  message: string;
  isError?: boolean;
  mascotTrigger?: MascotTrigger;
  action?: Action;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(
  null,
);

export const ToastHost: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timeout = toast.action
        ? ACTION_TIMEOUT_MILLISECONDS
        : TIMEOUT_MILLISECONDS;
      const timer = setTimeout(() => setToast(null), timeout);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const runToastAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      <View style={layout.fill}>{children}</View>
      {toast && (
        <Animated.View
          testID="toast"
          entering={FadeInDown}
          exiting={FadeOutDown}
          style={[
            layout.row,
            styles.toast,
            !toast.action && styles.passiveToast,
            {bottom: insets.bottom + BOTTOM_OFFSET},
          ]}>
          {toast.mascotTrigger ? (
            <Mascot trigger={toast.mascotTrigger} size={52} />
          ) : (
            <Icon
              name={toast.isError ? 'error' : 'done'}
              color={toast.isError ? 'toastError' : 'toastAction'}
              size={24}
            />
          )}
          <AppText variant="bodyBold" color="onToast" style={layout.fill}>
            {toast.message}
          </AppText>
          {toast.action && (
            <TextButton
              label={toast.action.label}
              color="toastAction"
              onPress={runToastAction}
            />
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 66,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  passiveToast: {pointerEvents: 'none'},
}));
