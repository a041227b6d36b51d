import LottieView from 'lottie-react-native';
import {memo, useEffect, useRef, useState} from 'react';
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
  // A covered screen has no size to draw at, so a new pose waits for focus.
  const [loadedTrigger, setLoadedTrigger] = useState<MascotTrigger | null>(
    null,
  );
  if (!isPaused && loadedTrigger !== trigger) {
    setLoadedTrigger(trigger);
  }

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
      {loadedTrigger && (
        <LottieView
          key={loadedTrigger}
          ref={animationRef}
          source={mascotAnimations[loadedTrigger]}
          autoPlay={isAnimated && !isPaused}
          loop={isAnimated}
          style={layout.fill}
        />
      )}
    </View>
  );
});
