import type {FC, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../styles/tokens';
import {AppText} from './AppText';
import {FLOATING_BUTTON_CLEARANCE, FloatingButton} from './FloatingButton';
import type {Action} from './TextButton';

interface TabFrameProps {
  floatingAction?: Action;
  children: ReactNode;
}

/** The area between the status bar and the tab bar. */
export const TabFrame: FC<TabFrameProps> = ({floatingAction, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, {paddingTop: insets.top}]}>
      {children}
      {floatingAction && <FloatingButton {...floatingAction} />}
    </View>
  );
};

interface TabTitleProps {
  title: string;
  overline?: string;
  titleAction?: ReactNode;
}

export const TabTitle: FC<TabTitleProps> = ({title, overline, titleAction}) => (
  <View style={styles.title}>
    {overline !== undefined && (
      <AppText variant="captionBold" color="textSecondary">
        {overline}
      </AppText>
    )}
    <View style={[layout.spreadRow, styles.titleRow]}>
      <AppText
        variant="largeTitle"
        color="heading"
        role="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      {titleAction}
    </View>
  </View>
);

export const TabScreen: FC<TabFrameProps & TabTitleProps> = ({
  floatingAction,
  children,
  ...titleProps
}) => (
  <TabFrame floatingAction={floatingAction}>
    <ScrollView
      contentContainerStyle={[
        styles.content,
        floatingAction && styles.contentAboveButton,
      ]}>
      <TabTitle {...titleProps} />
      {children}
    </ScrollView>
  </TabFrame>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  contentAboveButton: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  title: {paddingTop: spacing.md, marginBottom: -spacing.xs},
  titleRow: {minHeight: MIN_TOUCH_SIZE, alignContent: 'center'},
});
