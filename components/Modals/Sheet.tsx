import type {FC, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

interface SheetProps {
  title: string;
  buttons: ReactNode;
  children: ReactNode;
}

export const Sheet: FC<SheetProps> = ({title, buttons, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={SlideInDown.duration(220)}
      style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
      <AppText
        variant="headline"
        role="heading"
        centered
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      <ScrollView bounces={false}>{children}</ScrollView>
      <View style={layout.row}>{buttons}</View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxHeight: '92%',
    marginTop: 'auto',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  title: {flexShrink: 0},
}));
