import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysBetween, type CalendarDate} from '../../../lib/Domain/dates';
import {getTotalMinutes, sumRemainingMinutes} from '../../../lib/Domain/effort';
import type {Work} from '../../../lib/Domain/entities';
import {
  FORECAST_HORIZON_YEARS,
  forecastFinishDate,
  type HourPlan,
} from '../../../lib/Domain/hourPlans';
import {sumNumbers} from '../../../lib/Domain/numbers';
import {FigureCard, type Figure} from '../../Common/FigureCard';
import {useFormatters} from '../../Hooks/useFormatters';
import {useToday} from '../../Hooks/useStoreState';
import {DayModeCaption} from '../../Features/HourSummary';

interface WorkFiguresProps {
  work: Work;
  hourPlan: HourPlan | null;
}

export const WorkFigures: FC<WorkFiguresProps> = ({work, hourPlan}) => {
  const {t} = useTranslation();
  const {formatDate, formatEffort, formatRelativeDate} = useFormatters();
  const today = useToday();

  const describeDate = (label: string, date: CalendarDate | null): Figure =>
    date === null
      ? {label, value: t('common.notSet')}
      : {
          label,
          value: formatDate(date, 'column'),
          caption: formatRelativeDate(date),
        };

  const describeForecast = (finishDate: CalendarDate | null): Figure => {
    const label = t('workDetail.forecast');
    if (finishDate === null) {
      return {
        label,
        value: t('workDetail.beyondForecast', {years: FORECAST_HORIZON_YEARS}),
      };
    }
    const count = countDaysBetween(finishDate, work.submissionDate);
    const caption =
      count >= 0
        ? t('workDetail.daysToSpare', {count})
        : t('workDetail.daysLate', {count: -count});
    return {label, value: formatDate(finishDate, 'column'), caption};
  };

  const totalMinutes = sumNumbers(
    work.steps.map(step => getTotalMinutes(step, work.pageCount)),
  );
  return (
    <>
      <FigureCard
        figures={[
          describeDate(t('workDetail.start'), work.startDate),
          describeDate(t('workDetail.submission'), work.submissionDate),
          describeDate(t('workDetail.event'), work.eventDate),
        ]}
      />
      {hourPlan && (
        <>
          <FigureCard
            figures={[
              {
                label: t('workDetail.hoursLeft'),
                value: formatEffort(sumRemainingMinutes(work)),
                caption: t('workDetail.ofTotal', {
                  total: formatEffort(totalMinutes),
                }),
              },
              describeForecast(forecastFinishDate(hourPlan, today)),
            ]}
          />
          <DayModeCaption />
        </>
      )}
    </>
  );
};
