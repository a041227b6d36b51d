import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {buildWork} from '../../test/builders';
import {flushUpdates} from '../../test/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  renderWorkDetail,
  selectMenuAction,
} from '../../test/userActions';

test('shows the dialog that follows a menu when timers run before the next render', async () => {
  await renderWorkDetail(buildWork());
  await pressButton('More actions');

  fireEvent.press(getButton('Delete'));
  // One act scope defers the dialog's render until the timers have run.
  await act(() => jest.advanceTimersByTimeAsync(50));

  expect(getHeading('Delete this work?')).toBeOnTheScreen();
});

test('treats Android Back on a confirmation as Cancel', async () => {
  await renderWorkDetail(buildWork({title: 'Book'}));
  await selectMenuAction('Delete');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await flushUpdates();

  expect(getHeading('Book')).toBeOnTheScreen();
});
