import {useEffect, type FC, type ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {layout} from '../../styles/layout';
import {AppText} from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// The ring is drawn in a 100 × 100 view box and scaled to `size`.
const STROKE_WIDTH = 9.5;
const RADIUS = (100 - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: 50,
  cy: 50,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CHECK_MARK_PATH = 'M35 52L46 63L66 38';

interface ProgressRingProps {
  /** The accessibility label. */
  label: string;
  progress: number;
  tint: string;
  size: number;
  /** Replaces the percentage in the centre. */
  children?: ReactNode;
}

export const ProgressRing: FC<ProgressRingProps> = ({
  label,
  progress,
  tint,
  size,
  children,
}) => {
  const animatedProgress = useSharedValue(progress);
  useEffect(() => {
    animatedProgress.set(withTiming(progress));
  }, [animatedProgress, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get() / 100),
    // A round cap would leave a dot at 0.
    strokeOpacity: Math.min(1, animatedProgress.get()),
  }));

  const isComplete = progress === 100;
  const fontSize = Math.round(size * 0.28);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress}
      style={[layout.center, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={tint} strokeOpacity={0.17} />
        <G transform="rotate(-90 50 50)">
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={tint}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
        {isComplete && !children && (
          <Path
            d={CHECK_MARK_PATH}
            fill="none"
            stroke={tint}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {children}
      {!isComplete && !children && (
        <AppText
          variant="headline"
          allowFontScaling={false}
          style={{fontSize, lineHeight: Math.round(fontSize * 1.3)}}>
          {progress}
          <Text style={{fontSize: Math.max(9, fontSize * 0.55)}}>%</Text>
        </AppText>
      )}
    </View>
  );
};
