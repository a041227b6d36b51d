import {screen} from '@testing-library/react-native';
import {buildStep, buildWork} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  getHeading,
  getToast,
  listLabels,
  openTab,
  pressButton,
  runAccessibilityAction,
} from '../../../test/userActions';

const renderWorks = async (works, options = {}) => {
  const app = await renderApp({works, ...options});
  await openTab('Works');
  return app;
};

const listSections = () =>
  screen
    .queryAllByRole('heading', {name: /^(Active|Completed|Archived)$/})
    .map(({props}) => props.children);

test('leads from the empty state to the wizard', async () => {
  await renderWorks([]);

  await pressButton('Create your first work');

  expect(getHeading('New work')).toBeOnTheScreen();
});

test('groups the works by status, with progress, submission date and days left', async () => {
  await renderWorks(
    [
      buildWork({title: 'Book A', status: 'archived'}),
      buildWork({
        title: 'Book B',
        status: 'completed',
        steps: [buildStep({progress: 100})],
      }),
      buildWork({title: 'Book C', submissionDate: '2025-05-30'}),
      buildWork({title: 'Book D', submissionDate: '2025-05-19'}),
    ],
    {today: '2025-05-20'},
  );

  expect(listSections()).toEqual(['Active', 'Completed', 'Archived']);
  expect(listLabels('button', /^Book/)).toEqual([
    'Book D, 0%, Submit May 19, Past deadline',
    'Book C, 0%, Submit May 30, 10 days left',
    'Book B, 100%, Submit Jun 10, Complete',
    'Book A, 0%, Submit Jun 10, Archived',
  ]);
});

test('mounts only the first rows of 300 works', async () => {
  await renderWorks(
    Array.from({length: 300}, () =>
      buildWork({title: 'Book', status: 'archived'}),
    ),
  );

  expect(screen.getAllByText('Book').length).toBeLessThan(50);
});

test.each([
  ['Archive', 'active', 'Archived'],
  ['Restore', 'archived', 'Active'],
  ['Restore', 'completed', 'Active'],
])(
  '%s moves a work that is %s to %s',
  async (actionLabel, status, expectedSection) => {
    await renderWorks([
      buildWork({title: 'Book', status, steps: [buildStep({progress: 100})]}),
    ]);

    await runAccessibilityAction('Book', actionLabel);

    expect(listSections()).toEqual([expectedSection]);
  },
);

test('Undo returns an archived work to its previous section', async () => {
  await renderWorks([
    buildWork({
      title: 'Book',
      status: 'completed',
      steps: [buildStep({progress: 100})],
    }),
  ]);
  await runAccessibilityAction('Book', 'Archive');

  await pressButton('Undo');

  expect(listSections()).toEqual(['Completed']);
});

test('keeps the work active when archiving fails', async () => {
  const app = await renderWorks([buildWork({title: 'Book'})]);
  app.database.failNextWrite();

  await runAccessibilityAction('Book', 'Archive');

  expect(getToast()).toHaveTextContent(/Couldn’t save/);
  expect(listSections()).toEqual(['Active']);
});

test('deletes a work after confirmation', async () => {
  await renderWorks([buildWork({title: 'Book'})]);

  await runAccessibilityAction('Book', 'Delete');
  await pressButton('Delete');

  expect(getHeading('No works yet')).toBeOnTheScreen();
});

test('keeps the work when the delete is cancelled', async () => {
  await renderWorks([buildWork({title: 'Book'})]);

  await runAccessibilityAction('Book', 'Delete');
  await pressButton('Cancel');

  expect(getButton('Book')).toBeOnTheScreen();
});
