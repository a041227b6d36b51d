import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
} from 'react-native-reanimated';
import {
  countPagesFinishedOn,
  type DailyTarget,
} from '../../../lib/Domain/dailyTargets';
import type {Step} from '../../../lib/Domain/entities';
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
import {StepRow, type WorkSummary} from '../../Features/StepRow';

interface TodayRowProps {
  work: WorkSummary;
  step: Step;
  /** Undefined in day mode. */
  target: DailyTarget | undefined;
  hasDivider: boolean;
}

export const TodayRow: FC<TodayRowProps> = ({
  work,
  step,
  target,
  hasDivider,
}) => {
  const {t} = useTranslation();
  const {formatEffort} = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const changeProgress = useProgressChange(work.id, step.id);

  const describeTarget = ({minutes, pageCount}: DailyTarget): RowDetail => {
    const tint = colors.work[work.colorId];
    if (minutes === 0) {
      return {text: t('today.noTarget'), tint: colors.textSecondary};
    }
    if (pageCount === null) {
      return {
        text: t('today.timeTarget', {duration: formatEffort(minutes)}),
        tint,
      };
    }
    const finished = countPagesFinishedOn(step, today);
    return finished >= pageCount
      ? {
          text: t('today.targetMet', {count: finished}),
          tint: colors.success,
          icon: 'done',
        }
      : {
          text: t('today.pageTarget', {finished, count: pageCount}),
          tint,
        };
  };

  const isPerPage = target !== undefined && target.pageCount !== null;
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
        detail={target && describeTarget(target)}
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
