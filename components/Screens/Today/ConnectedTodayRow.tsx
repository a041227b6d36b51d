import {memo} from 'react';
import {TodayRow} from './TodayRow';
import {useTodayOverview} from './useTodayOverview';

interface ConnectedTodayRowProps {
  /** The row's index in the Today list. */
  index: number;
}

/** Selects only what the row shows, so that a tap on another row skips it. */
export const ConnectedTodayRow = memo<ConnectedTodayRowProps>(({index}) => {
  const step = useTodayOverview(({todaySteps}) => todaySteps.at(index)?.step);
  const target = useTodayOverview(
    ({targetsByStepId}) => step && targetsByStepId.get(step.id),
  );
  const workSummary = useTodayOverview(({todaySteps}) => {
    const work = todaySteps.at(index)?.work;
    return (
      work && {
        id: work.id,
        title: work.title,
        colorId: work.colorId,
        status: work.status,
      }
    );
  });
  return (
    step &&
    workSummary && (
      <TodayRow
        work={workSummary}
        step={step}
        target={target}
        hasDivider={index > 0}
      />
    )
  );
});
