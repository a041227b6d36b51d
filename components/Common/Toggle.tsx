import type {FC} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  isOn: boolean;
}

/** The picture of a switch. `SwitchRow` makes the whole row its touch target. */
export const Toggle: FC<ToggleProps> = ({isOn}) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.controlTrack,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.controlThumb,
  },
}));
