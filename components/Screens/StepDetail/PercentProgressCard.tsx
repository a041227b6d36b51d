import Slider from '@react-native-community/slider';
import {useRef, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Step} from '../../../lib/Domain/entities';
import {PROGRESS_INCREMENT} from '../../../lib/Domain/stepProgress';
import {layout} from '../../../styles/layout';
import {useColors} from '../../../styles/theme';
import {MIN_TOUCH_SIZE} from '../../../styles/tokens';
import {Card} from '../../Common/Card';
import type {ChangeProgress} from '../../Hooks/useProgressChange';
import {ProgressDial} from './ProgressDial';

interface PercentProgressCardProps {
  step: Step;
  tint: string;
  onChange: ChangeProgress;
}

export const PercentProgressCard: FC<PercentProgressCardProps> = ({
  step,
  tint,
  onChange,
}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const isDragging = useRef(false);
  const [pendingProgress, setPendingProgress] = useState<number | null>(null);
  const progress = pendingProgress ?? step.progress;

  const saveProgress = async (value: number): Promise<void> => {
    isDragging.current = false;
    setPendingProgress(Math.round(value));
    await onChange({type: 'set', progress: Math.round(value)});
    if (!isDragging.current) {
      setPendingProgress(null);
    }
  };

  return (
    <Card style={layout.tightStack}>
      <ProgressDial
        progress={progress}
        tint={tint}
        maxSize={176}
        onChange={onChange}
      />
      <Slider
        accessibilityLabel={t('stepDetail.slider')}
        value={progress}
        minimumValue={0}
        maximumValue={100}
        step={PROGRESS_INCREMENT}
        tapToSeek
        minimumTrackTintColor={tint}
        maximumTrackTintColor={colors.border}
        thumbTintColor={tint}
        onSlidingStart={() => {
          isDragging.current = true;
        }}
        // A screen reader changes the value without a start or a complete event.
        onValueChange={value =>
          isDragging.current
            ? setPendingProgress(Math.round(value))
            : saveProgress(value)
        }
        onSlidingComplete={saveProgress}
        style={styles.slider}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
});
