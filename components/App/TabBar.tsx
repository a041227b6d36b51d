import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import type {IconName} from '../Common/icons';
import {Touchable} from '../Common/Touchable';
import type {TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'home',
  Calendar: 'calendar',
  Works: 'fanBook',
  Templates: 'templates',
  Settings: 'settings',
};

export const TabBar: FC<BottomTabBarProps> = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View
              style={[
                layout.center,
                styles.pill,
                isSelected && styles.selectedPill,
              ]}>
              <Icon name={TAB_ICONS[name]} size={22} color={color} />
            </View>
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6},
  pill: {
    width: 54,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.primaryTint},
  label: {fontSize: 10.5},
}));
