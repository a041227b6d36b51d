import type {CalendarDate} from '../../lib/Domain/dates';
import type {Language, Records} from '../../lib/Domain/entities';
import {buildRecords, type Samples} from './buildRecords';
import {createBulkSamples} from './bulkSamples';
import {createCreatorSamples} from './creatorSamples';
import {createLongestSamples} from './longestSamples';

export const SCENARIO_NAMES = [
  'empty',
  'sample',
  'behind',
  'large',
  'longest',
] as const;
type ScenarioName = (typeof SCENARIO_NAMES)[number];

const SAMPLE_FACTORIES: Record<ScenarioName, (language: Language) => Samples> =
  {
    empty: () => ({works: [], templates: []}),
    sample: language => createCreatorSamples(language, 0),
    behind: language => createCreatorSamples(language, 5),
    large: () => createBulkSamples(10),
    longest: createLongestSamples,
  };

export const createScenario = (
  name: ScenarioName,
  today: CalendarDate,
  language: Language,
): Records => buildRecords(SAMPLE_FACTORIES[name](language), today, language);
