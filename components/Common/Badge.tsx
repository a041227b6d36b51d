import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {toneColors, useColors, type Tone} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export const Badge: FC<BadgeProps> = ({label, tone}) => {
  const colors = useColors();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <AppText variant="badge" color={foreground} centered>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
