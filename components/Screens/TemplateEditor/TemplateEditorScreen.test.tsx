import {screen} from '@testing-library/react-native';
import {buildStep, buildTemplate, buildWork} from '../../../test/builders';
import {flushUpdates, renderApp} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getToast,
  openTab,
  pressButton,
  pressRadio,
  queryButton,
  runAccessibilityAction,
  typeDuration,
  typeText,
} from '../../../test/userActions';

const template = buildTemplate({
  name: 'Copy book',
  steps: [
    {name: 'Plot', weightDays: 2, estimate: null},
    {name: 'Drawing', weightDays: 8, estimate: {unit: 'page', minutes: 120}},
  ],
});

const renderEditor = async (options = {}) => {
  const app = await renderApp({templates: [template], ...options});
  await openTab('Templates');
  await pressButton('Copy book');
  return app;
};

test('saves a new name and weight over the template', async () => {
  await renderEditor();

  await typeText('Name', 'Zine');
  await pressButton('Increase Plot days');
  await pressButton('Save');

  expect(getButton('Zine')).toHaveTextContent(/11 days/);
  expect(queryButton('Copy book')).toBeNull();
});

test('saves a new step order', async () => {
  await renderEditor();

  await runAccessibilityAction('Reorder Plot', 'Move down');
  await pressButton('Save');

  expect(getButton('Copy book')).toHaveTextContent(/Drawing · Plot/);
});

test('shows two hours a day for a step without an estimate', async () => {
  await renderEditor();

  await pressRadio('Hours');

  expect(getButton('Plot estimate, 4 h')).toBeOnTheScreen();
});

test('saves an edited estimate', async () => {
  const app = await renderEditor();
  await pressRadio('Hours');

  await typeDuration('Drawing estimate, 2 h', {hours: '0', minutes: '45'});
  await pressButton('Save');

  const {steps} = app.database.getRecords().templates.at(-1);
  expect(steps[1].estimate).toEqual({unit: 'page', minutes: 45});
});

test.each([
  ['a blank name', 'Name', ' ', 'This can’t be left blank.'],
  ['a 41-character name', 'Name', 'a'.repeat(41), /40 characters or fewer/],
  ['a 31-character step', 'Step 1 name', 'a'.repeat(31), /30 characters/],
  ['a weight of 0', 'Plot days', '0', /from 1 to 60/],
  ['a weight of 61', 'Plot days', '61', /from 1 to 60/],
  ['an empty weight', 'Plot days', '', /from 1 to 60/],
])('rejects %s inline', async (_, label, text, expectedError) => {
  const app = await renderEditor();

  await typeText(label, text);
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent(expectedError);
  expect(app.database.getWriteCount()).toBe(0);
});

test('keeps at least one step', async () => {
  await renderEditor();

  await pressButton('Remove Plot');

  expect(getButton('Remove Drawing')).toBeDisabled();
});

test('allows at most 20 steps', async () => {
  const steps = Array(19).fill(template.steps[0]);
  await renderEditor({templates: [{...template, steps}]});

  await pressButton('Add step');

  expect(screen.getByText(/^20 of 20/)).toBeOnTheScreen();
  expect(getButton('Add step')).toBeDisabled();
});

test('deletes the template and leaves its works intact', async () => {
  const work = buildWork({
    title: 'Book',
    templateId: template.id,
    steps: [buildStep({name: 'Plot'})],
  });
  await renderEditor({works: [work]});

  await pressButton('Delete template');
  await pressButton('Delete');
  expect(queryButton('Copy book')).toBeNull();

  await openTab('Today');
  expect(getButton(/^Plot, Book/)).toBeOnTheScreen();
});

test('stays open when the delete fails', async () => {
  const app = await renderEditor();
  app.database.failNextWrite();

  await pressButton('Delete template');
  await pressButton('Delete');

  expect(getToast()).toHaveTextContent(/Couldn’t delete/);
  expect(getHeading('Edit template')).toBeOnTheScreen();
});

test('ignores a second tap on Delete during a slow write', async () => {
  const app = await renderEditor();
  const resumeWrites = app.database.pauseWrites();
  await pressButton('Delete template');
  await pressButton('Delete');

  await pressButton('Delete template');
  resumeWrites();
  await flushUpdates();

  expect(screen.queryByText('Delete this template?')).not.toBeOnTheScreen();
});
