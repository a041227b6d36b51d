import {useFormatters} from '../../Hooks/useFormatters';
import {useTodayOverview} from './useTodayOverview';

/** Returns text such as "5 h short", or null when the work lacks no hours. */
export const useShortfallLabel = (workId: string): string | null => {
  const {formatShortfall} = useFormatters();
  const amount = useTodayOverview(
    ({behindWorks}) =>
      behindWorks.find(({work}) => work.id === workId)?.shortfallMinutes,
  );
  return amount ? formatShortfall({unit: 'minutes', amount}) : null;
};
