import fc from 'fast-check';
import {calculateCardLayout} from './cardLayout';

const HEADER_HEIGHT = 127;

// From a one-line name to a two-line name with a page count.
const stepHeightsArbitrary = fc.array(fc.integer({min: 161, max: 224}), {
  minLength: 1,
  maxLength: 20,
  size: 'max',
});

const getRight = rect => rect.x + rect.width;
const getBottom = rect => rect.y + rect.height;

const groupByRow = cells =>
  [...new Set(cells.map(cell => cell.y))].map(y =>
    cells.filter(cell => cell.y === y),
  );

test.each([
  [5, [5]],
  [6, [3, 3]],
  [11, [4, 4, 3]],
  [20, [5, 5, 5, 5]],
])('spreads %i steps over rows of %j', (stepCount, expectedRowLengths) => {
  const {stepCells} = calculateCardLayout(
    HEADER_HEIGHT,
    Array(stepCount).fill(174),
  );

  expect(groupByRow(stepCells).map(row => row.length)).toEqual(
    expectedRowLengths,
  );
});

test('gives every step a cell inside the steps panel', () => {
  fc.assert(
    fc.property(stepHeightsArbitrary, stepHeights => {
      const {stepsPanel, stepCells} = calculateCardLayout(
        HEADER_HEIGHT,
        stepHeights,
      );

      expect(stepCells).toHaveLength(stepHeights.length);
      for (const cell of stepCells) {
        expect(cell.x).toBeGreaterThan(stepsPanel.x);
        expect(cell.y).toBeGreaterThan(stepsPanel.y);
        expect(getRight(cell)).toBeLessThan(getRight(stepsPanel));
        expect(getBottom(cell)).toBeLessThan(getBottom(stepsPanel));
      }
    }),
  );
});

test('starts each row below the tallest cell of the previous row', () => {
  fc.assert(
    fc.property(stepHeightsArbitrary, stepHeights => {
      const {stepCells} = calculateCardLayout(HEADER_HEIGHT, stepHeights);

      const rows = groupByRow(stepCells);
      for (let index = 1; index < rows.length; index++) {
        const previousBottom = Math.max(...rows[index - 1].map(getBottom));
        expect(rows[index][0].y).toBeGreaterThan(previousBottom);
      }
    }),
  );
});

test('takes the height of a taller header from the overview panel', () => {
  const shortLayout = calculateCardLayout(120, [174]);
  const tallLayout = calculateCardLayout(160, [174]);

  expect(tallLayout.overviewPanel.height).toBe(
    shortLayout.overviewPanel.height - 40,
  );
  expect(tallLayout.stepsPanel).toEqual(shortLayout.stepsPanel);
});
