import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
} from 'react-native-reanimated';
import {countPagesFinishedOn} from '../../../lib/Domain/dailyTargets';
import {getTrackedPageCount} from '../../../lib/Domain/effort';
import type {WorkStep} from '../../../lib/Domain/entities';
import {PROGRESS_INCREMENT} from '../../../lib/Domain/stepProgress';
import {layout} from '../../../styles/layout';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText} from '../../Common/AppText';
import {Divider} from '../../Common/Card';
import type {RowDetail} from '../../Common/SummaryRow';
import {Touchable} from '../../Common/Touchable';
import {useFormatters} from '../../Hooks/useFormatters';
import {useProgressChange} from '../../Hooks/useProgressChange';
import {useToday} from '../../Hooks/useStoreState';
import {getStepBadge} from '../../Features/badges';
import {StepRow} from '../../Features/StepRow';

// The target is two numbers, not an object, so that it is compared by value.
interface TodayRowProps extends WorkStep {
  hasDivider: boolean;
  /** Null in day mode. */
  targetMinutes: number | null;
  targetPageCount: number | null;
}

export const TodayRow: FC<TodayRowProps> = ({
  work,
  step,
  hasDivider,
  targetMinutes,
  targetPageCount,
}) => {
  const {t} = useTranslation();
  const {formatEffort} = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const changeProgress = useProgressChange(work.id, step.id);

  const describeTarget = (minutes: number): RowDetail => {
    const tint = colors.work[work.colorId];
    if (minutes === 0) {
      return {text: t('today.noTarget'), tint: colors.textSecondary};
    }
    if (targetPageCount === null) {
      return {
        text: t('today.timeTarget', {duration: formatEffort(minutes)}),
        tint,
      };
    }
    const finished = countPagesFinishedOn(step, today);
    return finished >= targetPageCount
      ? {
          text: t('today.targetMet', {count: finished}),
          tint: colors.success,
          icon: 'done',
        }
      : {
          text: t('today.pageTarget', {finished, count: targetPageCount}),
          tint,
        };
  };

  const isPerPage = getTrackedPageCount(work, step) !== null;
  const incrementText = isPerPage ? '+1' : `+${PROGRESS_INCREMENT}%`;
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      layout={LinearTransition}>
      {hasDivider && <Divider />}
      <StepRow
        work={work}
        step={step}
        badge={getStepBadge(step, today, t)}
        detail={
          targetMinutes === null ? undefined : describeTarget(targetMinutes)
        }
        action={
          <Touchable
            label={joinLabels(
              isPerPage ? t('today.addPage') : incrementText,
              step.name,
              work.title,
            )}
            onPress={() => changeProgress({type: 'increase'})}
            hitSlop={spacing.sm}
            style={[layout.center, styles.incrementButton]}>
            <AppText variant="captionBold" color="primary">
              {incrementText}
            </AppText>
          </Touchable>
        }
      />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  incrementButton: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
