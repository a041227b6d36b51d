import type {Language, TemplateStep} from '../../lib/Domain/entities';
import {BOUNDS, MAX_LENGTH} from '../../lib/Domain/limits';
import type {Samples, WorkSample} from './buildRecords';

const PHRASES = {
  en: 'The Wandering Lighthouse Keeper ',
  ja: '真夜中の灯台守と迷子の星たちが綴る手紙',
};

/** Every text and count is at its limit. */
export const createLongestSamples = (language: Language): Samples => {
  const createText = (prefix: string, length: number): string =>
    `${prefix} `.padEnd(length, PHRASES[language]).trim();
  const steps = Array.from(
    {length: BOUNDS.stepCount.max},
    (_, index): TemplateStep => ({
      name: createText(`${index + 1}`, MAX_LENGTH.stepName),
      weightDays: BOUNDS.weightDays.max,
      estimate: {unit: 'page', minutes: 105},
    }),
  );
  const work: WorkSample = {
    title: createText('A', MAX_LENGTH.workTitle),
    category: 'illustration',
    startOffset: -30,
    submissionOffset: 300,
    eventOffset: 330,
    steps,
    progress: [40],
    deadlines: Array.from({length: BOUNDS.deadlineCount.max}, (_, index) => ({
      name: createText(`D${index + 1}`, MAX_LENGTH.deadlineName),
      offset: 300 + 5 * index,
      time: '23:59',
    })),
    notes: [{text: createText('N', MAX_LENGTH.note), stepIndex: 0}],
  };
  return {
    works: [
      work,
      {
        ...work,
        title: createText('B', MAX_LENGTH.workTitle),
        isPlannedByHours: true,
        pageCount: BOUNDS.pageCount.max,
      },
    ],
    templates: [{name: createText('T', MAX_LENGTH.templateName), steps}],
  };
};
