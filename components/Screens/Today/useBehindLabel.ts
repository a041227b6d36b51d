import {useFormatters} from '../../Hooks/useFormatters';
import {useTodayOverview} from './useTodayOverview';

/** Returns null unless the work is behind; then its shortfall, or `defaultLabel` if it has none. */
export const useBehindLabel = (
  workId: string,
  defaultLabel: string,
): string | null => {
  const {formatShortfall} = useFormatters();
  const amount = useTodayOverview(
    ({behindWorks}) =>
      behindWorks.find(({work}) => work.id === workId)?.shortfallMinutes,
  );
  if (amount === undefined) {
    return null;
  }
  return amount > 0 ? formatShortfall({unit: 'minutes', amount}) : defaultLabel;
};
