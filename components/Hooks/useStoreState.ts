import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {CalendarDate} from '../../lib/Domain/dates';
import type {
  PlanningContext,
  Settings,
  Template,
  Work,
} from '../../lib/Domain/entities';
import {findById} from '../../lib/Domain/lists';
import {localizeTemplate} from '../../lib/Domain/templates';
import {selectPlanningContext} from '../../lib/State/selectors';
import type {StoreState} from '../../lib/State/store';
import {useRuntime} from './useRuntime';

/** Re-renders when the selected value changes, compared shallowly. */
export const useStoreState = <Value>(
  selectValue: (state: StoreState) => Value,
): Value => useStore(useRuntime().store, useShallow(selectValue));

export const useToday = (): CalendarDate => useStoreState(state => state.today);

export const useSettings = (): Settings =>
  useStoreState(state => state.settings);

export const usePlanningContext = (): PlanningContext =>
  useStoreState(selectPlanningContext);

/** Returns undefined once the work is deleted. */
export const useWork = (workId: string): Work | undefined =>
  useStoreState(state => findById(state.works, workId));

/** Returns every template, with the built-in ones in the current language. */
export const useTemplates = (): Template[] => {
  const {t} = useTranslation();
  const templates = useStoreState(state => state.templates);
  return useMemo(
    () =>
      templates.map(template =>
        localizeTemplate(template, name => t(`builtInNames.${name}`)),
      ),
    [templates, t],
  );
};
