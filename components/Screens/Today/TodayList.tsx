import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LayoutAnimationConfig} from 'react-native-reanimated';
import type {WorkStep} from '../../../lib/Domain/entities';
import type {TodayOverview} from '../../../lib/State/selectors';
import {spacing} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Notice} from '../../Common/Notice';
import {SectionHeader} from '../../Common/SectionHeader';
import {useToday} from '../../Hooks/useStoreState';
import {getStepBadge} from '../../Features/badges';
import {DayModeCaption} from '../../Features/HourSummary';
import {StepRow} from '../../Features/StepRow';
import {TodayRow} from './TodayRow';

const toRoundedHours = (minutes: number): number =>
  Math.round(minutes / 6) / 10;

const NothingDue: FC<{nextStep: WorkStep | undefined}> = ({nextStep}) => {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionHeader title={t('today.nothingDue')} />
      {nextStep ? (
        <Card style={styles.nextCard}>
          <AppText variant="captionBold" color="textSecondary">
            {t('today.upNext')}
          </AppText>
          <StepRow
            {...nextStep}
            badge={getStepBadge(nextStep.step, today, t)}
          />
        </Card>
      ) : (
        <Card>
          <Caption>{t('today.noStepsLeft')}</Caption>
        </Card>
      )}
    </>
  );
};

interface TodayListProps {
  overview: TodayOverview;
}

export const TodayList: FC<TodayListProps> = ({overview}) => {
  const {t} = useTranslation();
  const {todaySteps, targetsByStepId, plannedMinutes, availableMinutes} =
    overview;
  if (todaySteps.length === 0) {
    return <NothingDue nextStep={overview.nextStep} />;
  }
  const hasHourTotal = availableMinutes !== null && plannedMinutes > 0;
  return (
    <>
      {availableMinutes === 0 && (
        <Notice
          tone="primary"
          icon="bed"
          title={t('workingHours.dayOff')}
          message={t('today.dayOff')}
        />
      )}
      <SectionHeader title={t('today.listTitle')}>
        {hasHourTotal && (
          <Caption>
            {t(
              plannedMinutes > availableMinutes
                ? 'today.hoursOver'
                : 'today.hours',
              {
                planned: toRoundedHours(plannedMinutes),
                count: toRoundedHours(availableMinutes),
              },
            )}
          </Caption>
        )}
      </SectionHeader>
      <LayoutAnimationConfig skipEntering skipExiting>
        <Card style={styles.list}>
          {todaySteps.map(({work, step}, index) => (
            <TodayRow
              key={step.id}
              work={work}
              step={step}
              hasDivider={index > 0}
              targetMinutes={targetsByStepId.get(step.id)?.minutes ?? null}
              targetPageCount={targetsByStepId.get(step.id)?.pageCount ?? null}
            />
          ))}
        </Card>
      </LayoutAnimationConfig>
      {hasHourTotal && <DayModeCaption />}
    </>
  );
};

const styles = StyleSheet.create({
  list: {paddingVertical: 0, overflow: 'hidden'},
  nextCard: {paddingBottom: spacing.xs},
});
