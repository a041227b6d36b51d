import {addDays} from '../../lib/Domain/dates';
import {CATEGORIES, PLANNING_MODES} from '../../lib/Domain/entities';
import type {Random} from './random';

const TEXTS = [
  'Line art',
  '夏の新刊🌻',
  '👨‍👩‍👧‍👦',
  "<b>A&B</b> '; --",
  '{{count}} $t(x) "\\',
];

export const generateText = (random: Random) =>
  `${random.pickItem(TEXTS)} ${random.pickInteger(1, 999)}`;

export const generateTime = (random: Random) =>
  random.pickItem(['00:00', '09:00', '10:30', '23:59']);

/** Returns a date from `firstDate` to `maxOffset` days after it. */
export const generateDate = (
  random: Random,
  firstDate: string,
  maxOffset: number,
) => addDays(firstDate, random.pickInteger(0, maxOffset));

export const generateTemplateStep = (
  random: Random,
  allowsPageEstimate = true,
) => ({
  name: generateText(random),
  weightDays: random.pickItem([1, 2, 7, 14, 60]),
  estimate: random.pickItem([
    null,
    {unit: 'total', minutes: random.pickInteger(1, 2000)},
    ...(allowsPageEstimate
      ? [{unit: 'page', minutes: random.pickInteger(1, 300)}]
      : []),
  ]),
});

export const generateTemplateSteps = (random: Random) =>
  random.pickBoolean(3)
    ? random.createList(20, 20, () => generateTemplateStep(random))
    : random.createList(1, 4, () => generateTemplateStep(random));

/** The fields that the wizard and Edit work store as entered. */
export const generateWorkFields = (random: Random, today: string) => {
  const submissionDate = generateDate(random, today, 45);
  return {
    title: generateText(random),
    category: random.pickItem(CATEGORIES),
    startDate: addDays(submissionDate, -random.pickInteger(0, 50)),
    submissionDate,
    eventDate: random.pickItem([
      null,
      generateDate(random, submissionDate, 20),
    ]),
    bufferDays: random.pickInteger(0, 14),
    planningMode: random.pickItem(PLANNING_MODES),
  };
};
