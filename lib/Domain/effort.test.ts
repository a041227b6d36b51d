import {buildFinishedPages, buildStep, buildWork} from '../../test/builders';
import {convertEstimateUnit, getRemainingMinutes} from './effort';

test.each([
  [
    'the open pages of a per-page estimate',
    {
      estimate: {unit: 'page', minutes: 90},
      progress: 33,
      finishedPages: buildFinishedPages(1),
    },
    180,
  ],
  [
    'the open share of a total estimate, rounded up',
    {estimate: {unit: 'total', minutes: 5}, progress: 95},
    1,
  ],
  [
    '120 per weight day without an estimate',
    {estimate: null, weightDays: 3},
    360,
  ],
])('the remaining minutes are %s', (_, overrides, expectedMinutes) => {
  const work = buildWork({planningMode: 'hours', pageCount: 3});

  expect(getRemainingMinutes(work, buildStep(overrides))).toBe(expectedMinutes);
});

test.each([
  [
    {unit: 'page', minutes: 30},
    {unit: 'total', minutes: 720},
  ],
  [
    {unit: 'total', minutes: 180},
    {unit: 'page', minutes: 8},
  ],
  [
    {unit: 'total', minutes: 5},
    {unit: 'page', minutes: 1},
  ],
])('at 24 pages %j converts to %j', (estimate, expectedEstimate) => {
  expect(convertEstimateUnit(estimate, 24)).toEqual(expectedEstimate);
});
