/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import {screen} from '@testing-library/react-native';
import {buildWork} from '../builders';
import {renderApp} from '../renderApp';
import {
  getButton,
  openTab,
  pressButton,
  selectMenuAction,
} from '../userActions';

// Midnight UTC on 06-10 is still 06-09 here.
test('a stored 06-10 is shown as 06-10 on every screen in Los Angeles', async () => {
  await renderApp({
    today: '2025-06-01',
    works: [buildWork({title: 'Book', submissionDate: '2025-06-10'})],
  });
  expect(getButton(/^Book, 0%, 9 days left/)).toBeOnTheScreen();

  await openTab('Calendar');
  expect(getButton('Tuesday, June 10, Submission')).toBeOnTheScreen();

  await openTab('Works');
  expect(getButton('Book')).toHaveAccessibleName(/Submit Jun 10/);

  await pressButton('Book');
  expect(
    screen.getByLabelText('Submission, Jun 10, In 9 days'),
  ).toBeOnTheScreen();

  await selectMenuAction('Edit work');
  expect(getButton('Submission date')).toHaveAccessibleName(/Tue, Jun 10/);
});
