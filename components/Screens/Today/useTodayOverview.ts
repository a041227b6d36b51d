import {
  selectTodayOverview,
  type TodayOverview,
} from '../../../lib/State/selectors';
import type {StoreState} from '../../../lib/State/store';
import {useStoreState} from '../../Hooks/useStoreState';

const overviewCache = new WeakMap<StoreState, TodayOverview>();

const getOverview = (state: StoreState): TodayOverview => {
  const overview = overviewCache.get(state) ?? selectTodayOverview(state);
  overviewCache.set(state, overview);
  return overview;
};

/**
 * Each part of Today subscribes to its own slice of the overview, so a progress
 * tap re-renders its own row and its work's card, however long the list is.
 */
export const useTodayOverview = <Value>(
  selectValue: (overview: TodayOverview) => Value,
): Value => useStoreState(state => selectValue(getOverview(state)));
