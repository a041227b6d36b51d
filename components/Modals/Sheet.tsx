import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';

interface SheetProps {
  title: string;
  onCancel: () => void;
  onDone?: () => void;
  children: ReactNode;
}

export const Sheet: FC<SheetProps> = ({title, onCancel, onDone, children}) => {
  const {t} = useTranslation();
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
      <View style={layout.row}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          style={layout.fill}
        />
        {onDone && (
          <Button
            label={t('common.done')}
            onPress={onDone}
            style={layout.fill}
          />
        )}
      </View>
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
