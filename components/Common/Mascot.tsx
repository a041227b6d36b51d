import LottieView from 'lottie-react-native';
import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {mascotAnimations} from '../../assets/mascotAnimations';
import type {MascotTrigger} from '../../lib/Domain/entities';
import {layout} from '../../styles/layout';

interface MascotProps {
  trigger: MascotTrigger;
  size: number;
  isPaused?: boolean;
}

// LottieView serializes its source on every render, so the component is memoized.
export const Mascot = memo<MascotProps>(({trigger, size, isPaused = false}) => {
  const animationRef = useRef<LottieView>(null);
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    if (isAnimated && isPaused) {
      animationRef.current?.pause();
    } else if (isAnimated) {
      animationRef.current?.resume();
    }
  }, [isAnimated, isPaused]);

  return (
    <View
      aria-hidden
      testID={`mascot-${trigger}`}
      style={{width: size, height: size}}>
      <LottieView
        key={trigger}
        ref={animationRef}
        source={mascotAnimations[trigger]}
        autoPlay={isAnimated && !isPaused}
        loop={isAnimated}
        style={layout.fill}
      />
    </View>
  );
});
