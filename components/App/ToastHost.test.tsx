import {AccessibilityInfo} from 'react-native';
import {buildWork} from '../../test/builders';
import {flushUpdates, renderApp} from '../../test/renderApp';
import {getToast, pressButton} from '../../test/userActions';

beforeEach(async () => {
  const app = await renderApp({works: [buildWork()]});
  AccessibilityInfo.announceForAccessibility.mockClear();
  app.database.failNextWrite();
  await pressButton('+5%');
});

test('announces a toast to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Couldn’t save. Please try again.',
  );
});

test('hides a toast after a few seconds', async () => {
  const toast = getToast();

  await flushUpdates(5000);

  expect(toast).not.toBeOnTheScreen();
});
