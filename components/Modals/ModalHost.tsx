import {
  createContext,
  Fragment,
  useCallback,
  useEffect,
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

/** The app's only native modal, because iOS cannot present two at once. */
export const ModalHost: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestCount = useRef(0);
  const [request, setRequest] = useState<ModalRequest | null>(null);
  const [isPresented, setIsPresented] = useState(false);

  const showModal = useCallback<ShowModal>(
    renderContent =>
      new Promise(resolve => {
        const closeModal: typeof resolve = result => {
          setRequest(null);
          resolve(result);
        };
        Keyboard.dismiss();
        requestCount.current += 1;
        setIsPresented(true);
        setRequest({
          key: requestCount.current,
          content: renderContent(closeModal),
          dismiss: () => closeModal(null),
        });
      }),
    [],
  );

  // Dismissal waits for a timer, so that a dialog that follows an action sheet
  // replaces the content of the modal that is already presented.
  useEffect(() => {
    if (request === null && isPresented) {
      const timer = setTimeout(() => setIsPresented(false), 0);
      return () => clearTimeout(timer);
    }
  }, [request, isPresented]);

  const dismissModal = (): void => request?.dismiss();
  return (
    <ModalContext value={showModal}>
      {children}
      <Modal
        visible={isPresented}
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
