import {screen} from '@testing-library/react-native';
import {buildFinishedPages, buildStep, buildWork} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  getControl,
  getRingProgress,
  getToast,
  listLabels,
  pressButton,
  pressControl,
  pressRadio,
  toggleSwitch,
  typeDuration,
} from '../../../test/userActions';

const renderPageGrid = async ({pageCount, finishedCount = 0}) => {
  const step = buildStep({
    name: 'Inking',
    estimate: {unit: 'page', minutes: 60},
    finishedPages: buildFinishedPages(finishedCount),
    progress: Math.floor((100 * finishedCount) / pageCount),
  });
  const app = await renderApp({
    works: [buildWork({planningMode: 'hours', pageCount, steps: [step]})],
  });
  await pressButton('Inking');
  return app;
};

const togglePage = pageNumber => pressControl('checkbox', `Page ${pageNumber}`);

const listFinishedPages = () =>
  screen
    .queryAllByRole('checkbox', {checked: true})
    .map(({props}) => props.accessibilityLabel);

test('finishes any page in any order', async () => {
  await renderPageGrid({pageCount: 8});

  await togglePage(7);
  await togglePage(2);

  expect(listFinishedPages()).toEqual(['Page 2', 'Page 7']);
  expect(getRingProgress('Progress')).toBe(25);
});

test('reopens a finished page', async () => {
  await renderPageGrid({pageCount: 8, finishedCount: 3});

  await togglePage(2);

  expect(listFinishedPages()).toEqual(['Page 1', 'Page 3']);
});

test.each([
  ['Increase Progress', ['Page 1', 'Page 2', 'Page 3']],
  ['Decrease Progress', ['Page 1']],
])('%s changes one page', async (buttonName, expectedPages) => {
  await renderPageGrid({pageCount: 8, finishedCount: 2});

  await pressButton(buttonName);

  expect(listFinishedPages()).toEqual(expectedPages);
});

test('Done finishes every page', async () => {
  await renderPageGrid({pageCount: 8, finishedCount: 2});

  await toggleSwitch('Done');

  expect(listFinishedPages()).toHaveLength(8);
});

test('turning Done off restores the pages that were finished before', async () => {
  await renderPageGrid({pageCount: 8});
  await togglePage(5);
  await toggleSwitch('Done');

  await toggleSwitch('Done');

  expect(listFinishedPages()).toEqual(['Page 5']);
});

test('leaves the page open when the write fails', async () => {
  const app = await renderPageGrid({pageCount: 8});
  app.database.failNextWrite();

  await togglePage(1);

  expect(getToast()).toHaveTextContent(/Couldn’t save/);
  expect(listFinishedPages()).toEqual([]);
});

test('saves an edited time per page', async () => {
  await renderPageGrid({pageCount: 8});

  await typeDuration('Time per page, 1 h', {hours: '1', minutes: '20'});

  expect(getButton('Time per page, 1 h 20 min')).toBeOnTheScreen();
});

describe('with 500 pages', () => {
  test('mounts only the group of the first open page', async () => {
    await renderPageGrid({pageCount: 500, finishedCount: 130});

    const labels = listLabels('checkbox');

    expect([labels[0], labels.at(-1)]).toEqual(['Page 121', 'Page 180']);
  });

  test('reaches the last page, which alone counts as 1%', async () => {
    await renderPageGrid({pageCount: 500});

    await pressRadio('481–500');
    await togglePage(500);

    expect(getRingProgress('Progress')).toBe(1);
  });

  test('stays at 99% while one page is open', async () => {
    await renderPageGrid({pageCount: 500, finishedCount: 498});

    await togglePage(499);

    expect(getControl('checkbox', 'Page 499')).toBeChecked();
    expect(getRingProgress('Progress')).toBe(99);
  });
});
