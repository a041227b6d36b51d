import type {FC, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import Animated, {type AnimatedRef} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {spacing} from '../../styles/tokens';

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

interface ScreenProps {
  header?: ReactNode;
  /** Buttons that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  scrollRef?: ScrollRef;
  children: ReactNode;
}

/** A scrolling screen without the tab bar. Its header is inside, so the keyboard needs no offset. */
export const Screen: FC<ScreenProps> = ({
  header,
  footer,
  scrollRef,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = {paddingBottom: insets.bottom + spacing.md};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      {header}
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}>
        {children}
      </Animated.ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {paddingHorizontal: spacing.xl, paddingTop: spacing.sm},
}));
