import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LayoutAnimationConfig} from 'react-native-reanimated';
import {spacing} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Notice} from '../../Common/Notice';
import {SectionHeader} from '../../Common/SectionHeader';
import {useToday} from '../../Hooks/useStoreState';
import {getStepBadge} from '../../Features/badges';
import {DayModeCaption} from '../../Features/HourSummary';
import {StepRow} from '../../Features/StepRow';
import {ConnectedTodayRow} from './ConnectedTodayRow';
import {useTodayOverview} from './useTodayOverview';

const toRoundedHours = (minutes: number): number =>
  Math.round(minutes / 6) / 10;

const NothingDue: FC = () => {
  const {t} = useTranslation();
  const nextStep = useTodayOverview(overview => overview.nextStep);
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

export const TodayList: FC = () => {
  const {t} = useTranslation();
  const stepIds = useTodayOverview(({todaySteps}) =>
    todaySteps.map(({step}) => step.id),
  );
  const plannedMinutes = useTodayOverview(overview => overview.plannedMinutes);
  const availableMinutes = useTodayOverview(
    overview => overview.availableMinutes,
  );
  if (stepIds.length === 0) {
    return <NothingDue />;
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
          {stepIds.map((stepId, index) => (
            <ConnectedTodayRow key={stepId} index={index} />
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
