import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';
import {
  countDaysBetween,
  countDaysInRange,
  getEarlierDate,
  type DateRange,
} from '../../lib/Domain/dates';
import type {Step, Work} from '../../lib/Domain/entities';
import {findById} from '../../lib/Domain/lists';
import {listOpenSteps} from '../../lib/Domain/progress';
import {countBufferDays} from '../../lib/Domain/schedule';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {joinLabels} from '../Common/accessibility';
import {AppText, Caption} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {useFormatters} from '../Hooks/useFormatters';
import {useToday} from '../Hooks/useStoreState';

const getBarStyle = (range: DateRange, axis: DateRange): ViewStyle => {
  const dayWidth = 100 / countDaysInRange(axis);
  return {
    left: `${countDaysBetween(axis.startDate, range.startDate) * dayWidth}%`,
    width: `${countDaysInRange(range) * dayWidth}%`,
  };
};

interface PreviewRowProps {
  step: Step;
  previousStep: Step;
  axis: DateRange;
}

const PreviewRow: FC<PreviewRowProps> = ({step, previousStep, axis}) => {
  const {t} = useTranslation();
  const {formatRange} = useFormatters();
  const styles = useStyles();
  const overdueLabel =
    step.endDate < useToday() ? t('badges.alreadyOverdue') : undefined;
  const range = formatRange(step);
  const previousRange = formatRange(previousStep);
  const isChanged = range !== previousRange;
  const rangeLabel = isChanged
    ? t('schedule.change', {previousRange, range})
    : range;

  return (
    <View
      accessible
      aria-label={joinLabels(step.name, rangeLabel, overdueLabel)}
      style={styles.row}>
      <View style={layout.spreadRow}>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <AppText variant="bodyBold">{step.name}</AppText>
          {overdueLabel && <Badge label={overdueLabel} tone="danger" />}
        </View>
        {isChanged ? (
          <Caption>
            <Caption style={styles.previousRange}>{previousRange}</Caption>
            {' → '}
            <AppText variant="captionBold">{range}</AppText>
          </Caption>
        ) : (
          <Caption>{range}</Caption>
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, getBarStyle(step, axis)]} />
      </View>
    </View>
  );
};

interface SchedulePreviewProps {
  work: Work;
  /** Its dates are shown struck through where they differ. */
  previousWork?: Work;
}

export const SchedulePreview: FC<SchedulePreviewProps> = ({
  work,
  previousWork = work,
}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const steps = listOpenSteps(work);
  const axis = {
    startDate: steps.map(step => step.startDate).reduce(getEarlierDate),
    endDate: work.submissionDate,
  };
  return (
    <Card style={layout.stack}>
      {steps.map(step => (
        <PreviewRow
          key={step.id}
          step={step}
          previousStep={findById(previousWork.steps, step.id) ?? step}
          axis={axis}
        />
      ))}
      <View style={layout.spreadRow}>
        <View style={layout.tightRow}>
          <Icon name="submission" size={14} />
          <AppText variant="bodyBold" color="primary">
            {t('works.submitOn', {date: formatDate(work.submissionDate)})}
          </AppText>
        </View>
        <Caption>
          {t('units.bufferDays', {
            count: countBufferDays({...work, startDate: axis.startDate}),
          })}
        </Caption>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {gap: 2},
  previousRange: {textDecorationLine: 'line-through'},
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  bar: {
    minWidth: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
