import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listSubmissionMilestones} from '../../../lib/Domain/calendar';
import {getTrackedPageCount} from '../../../lib/Domain/effort';
import type {Work, WorkStep} from '../../../lib/Domain/entities';
import type {HourPlan} from '../../../lib/Domain/hourPlans';
import {
  getStepState,
  isStepDone,
  isWorkActive,
} from '../../../lib/Domain/progress';
import {spacing} from '../../../styles/tokens';
import {Card, Divider} from '../../Common/Card';
import {ButtonRow} from '../../Common/ListRow';
import {ProgressRing} from '../../Common/ProgressRing';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useToday} from '../../Hooks/useStoreState';
import {getStepBadge} from '../../Features/badges';
import {useWorkTint} from '../../Features/useWorkTint';
import {DeadlineRow} from './DeadlineRow';
import {MARKER_SIZE, TimelineRow} from './TimelineRow';

const TimelineStep: FC<WorkStep> = ({work, step}) => {
  const {t} = useTranslation();
  const {formatRange} = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const tint = useWorkTint(work);
  const pageCount = getTrackedPageCount(work, step);
  const range = formatRange(step);
  const hasBadge =
    isStepDone(step) ||
    (isWorkActive(work) && getStepState(step, today) !== 'upcoming');
  return (
    <TimelineRow
      marker={
        <ProgressRing
          label={step.name}
          progress={step.progress}
          tint={tint}
          size={MARKER_SIZE}
        />
      }
      markerLabel={`${step.progress}%`}
      title={step.name}
      caption={
        pageCount === null
          ? range
          : `${range} · ${t('units.pageFraction', {finished: step.finishedPages.length, pageCount})}`
      }
      warning={
        step.endDate > work.submissionDate
          ? t('badges.afterSubmission')
          : undefined
      }
      badge={hasBadge ? getStepBadge(step, today, t) : undefined}
      isFirst={step === work.steps[0]}
      onPress={() =>
        navigation.navigate('StepDetail', {workId: work.id, stepId: step.id})
      }
    />
  );
};

interface TimelineProps {
  work: Work;
  hourPlan: HourPlan | null;
}

export const Timeline: FC<TimelineProps> = ({work, hourPlan}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const milestones = listSubmissionMilestones(work);
  return (
    <Card style={styles.card}>
      {work.steps.map(step => (
        <TimelineStep key={step.id} work={work} step={step} />
      ))}
      {milestones.map((milestone, index) => (
        <DeadlineRow
          key={index}
          milestone={milestone}
          hourPlan={hourPlan}
          isLast={index === milestones.length - 1}
        />
      ))}
      {work.deadlines.length === 0 && isWorkActive(work) && (
        <View style={styles.footer}>
          <Divider />
          <ButtonRow
            icon="printer"
            label={t('deadlines.addFirst')}
            labelColor="primary"
            onPress={() => navigation.navigate('Deadlines', {workId: work.id})}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  footer: {marginTop: spacing.sm, marginBottom: -spacing.sm},
});
