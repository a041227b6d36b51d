import {
  createContext,
  Fragment,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';

/** Resolves to the value passed to `close`, or to null when the user dismisses the modal. */
export type ShowModal = <Result>(
  renderContent: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

export const ModalContext = createContext<ShowModal | null>(null);

interface ModalRequest {
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

interface ModalHostProps extends PropsWithChildren {
  /** A change dismisses the open modal. */
  dismissKey: unknown;
}

/** The app's only native modal, because iOS cannot present two at once. */
export const ModalHost: FC<ModalHostProps> = ({dismissKey, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestCount = useRef(0);
  const [request, setRequest] = useState<ModalRequest | null>(null);
  // The modal closes one render late, so that a dialog that follows an action
  // sheet replaces the content of the modal that is already presented.
  const wasOpen = useDeferredValue(request !== null);

  const showModal = useCallback<ShowModal>(
    renderContent =>
      new Promise(resolve => {
        const closeModal: typeof resolve = result => {
          setRequest(null);
          resolve(result);
        };
        Keyboard.dismiss();
        requestCount.current += 1;
        setRequest({
          key: requestCount.current,
          content: renderContent(closeModal),
          dismiss: () => closeModal(null),
        });
      }),
    [],
  );

  const dismissModal = (): void => request?.dismiss();

  const handleKeyChange = useEffectEvent(dismissModal);
  useEffect(() => handleKeyChange(), [dismissKey]);

  return (
    <ModalContext value={showModal}>
      {children}
      <Modal
        visible={request !== null || wasOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={dismissModal}>
        <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={dismissModal}
            style={[layout.fill, {paddingTop: insets.top}]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={dismissModal}
              style={StyleSheet.absoluteFill}
            />
            <Fragment key={request?.key}>{request?.content}</Fragment>
          </KeyboardAvoidingView>
        </Animated.View>
      </Modal>
    </ModalContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));
