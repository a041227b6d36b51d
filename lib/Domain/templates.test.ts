import {buildTemplate} from '../../test/builders';
import {localizeTemplate, SUGGESTED_TEMPLATES} from './templates';

const formatEstimate = ({estimate}) =>
  estimate.unit === 'page' ? `${estimate.minutes}/page` : estimate.minutes;

test.each([
  ['fanBook', [7, 10, 14, 3], '30/page 150/page 210/page 180'],
  ['comic', [7, 7, 10, 7, 3], '30/page 90/page 120/page 90/page 180'],
  ['illustration', [2, 4, 5, 2], '120 240 360 120'],
  ['goods', [5, 3, 4, 2], '240 180 240 120'],
])(
  'the %s template has the weights %j and the minutes %s',
  (category, expectedWeights, expectedEstimates) => {
    const {steps} = SUGGESTED_TEMPLATES[category];

    expect(steps.map(step => step.weightDays)).toEqual(expectedWeights);
    expect(steps.map(formatEstimate).join(' ')).toBe(expectedEstimates);
  },
);

const translateName = name => name.toUpperCase();

test('translates the names of a built-in template', () => {
  expect(
    localizeTemplate(SUGGESTED_TEMPLATES.goods, translateName),
  ).toMatchObject({
    name: 'GOODS',
    steps: [
      {name: 'DESIGN'},
      {name: 'LINE ART'},
      {name: 'COLOURING'},
      {name: 'PRINT FILES'},
    ],
  });
});

test('keeps the names of a custom template, even a built-in name', () => {
  const template = buildTemplate({name: 'Goods'});

  expect(localizeTemplate(template, translateName)).toEqual(template);
});
