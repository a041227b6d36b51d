import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Milestone} from '../../../lib/Domain/calendar';
import {
  calculateShortfallMinutes,
  type HourPlan,
} from '../../../lib/Domain/hourPlans';
import {countBufferDays} from '../../../lib/Domain/schedule';
import {layout} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import type {BadgeProps} from '../../Common/Badge';
import {Icon} from '../../Common/Icon';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useToday} from '../../Hooks/useStoreState';
import {MARKER_SIZE, TimelineRow} from './TimelineRow';

interface DeadlineRowProps {
  milestone: Milestone;
  hourPlan: HourPlan | null;
  isLast: boolean;
}

export const DeadlineRow: FC<DeadlineRowProps> = ({
  milestone: {type, date, work, deadline},
  hourPlan,
  isLast,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatShortfall} = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const isTarget = type === 'submission';

  const describeDate = (): string => {
    if (deadline) {
      return isTarget
        ? t('deadlines.targetCaption', {date: formatDateTime(deadline)})
        : formatDateTime(deadline);
    }
    const count = countBufferDays(work);
    return count > 0
      ? t('workDetail.afterBuffer', {date: formatDate(date), count})
      : formatDate(date);
  };

  const describeOutlook = (plan: HourPlan): BadgeProps => {
    if (date < today) {
      return {label: t('badges.passed'), tone: 'neutral'};
    }
    const dates = {...work, submissionDate: date};
    const amount = calculateShortfallMinutes(plan, dates, today);
    if (
      amount > 0 &&
      calculateShortfallMinutes(plan, {...dates, bufferDays: 0}, today) === 0
    ) {
      return {label: t('badges.needsBuffer'), tone: 'warning'};
    }
    return {
      label: formatShortfall({unit: 'minutes', amount}),
      tone: amount === 0 ? 'success' : 'danger',
    };
  };

  return (
    <TimelineRow
      marker={
        <View
          style={[
            layout.center,
            styles.marker,
            isTarget && styles.targetMarker,
          ]}>
          <Icon
            name={isTarget ? 'submission' : 'printer'}
            size={17}
            color={isTarget ? 'primary' : 'textSecondary'}
          />
        </View>
      }
      title={deadline?.name ?? t('workDetail.submitToPrinter')}
      caption={describeDate()}
      badge={hourPlan && deadline ? describeOutlook(hourPlan) : undefined}
      isLast={isLast}
      onPress={() =>
        navigation.navigate(deadline ? 'Deadlines' : 'EditWork', {
          workId: work.id,
        })
      }
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  targetMarker: {backgroundColor: colors.primaryTint},
}));
