import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {mountApp, renderApp} from '../../test/renderApp';
import {createTestDependencies} from '../../test/testDependencies';
import {
  getButton,
  getToast,
  openDatesPage,
  pickValue,
  pressButton,
  typeText,
} from '../../test/userActions';

describe('the inline picker', () => {
  const Control = ({request, accessibilityLabel, onChange}) => (
    <TextInput
      aria-label={accessibilityLabel}
      value={request.value}
      onChangeText={onChange}
    />
  );

  beforeEach(async () => {
    const app = await createTestDependencies({today: '2025-05-01'});
    await mountApp({...app, dateTimePicker: {presentation: 'inline', Control}});
    await openDatesPage();
    await pressButton('Submission date');
  });

  test('holds a change as a draft while its sheet is open', async () => {
    await typeText('Submission date', '2025-06-10');

    expect(screen.getByLabelText('Submission date')).toHaveDisplayValue(
      '2025-06-10',
    );
    expect(screen.getByLabelText(/^Submission date, Choose/)).toBeOnTheScreen();
  });

  test('applies the draft on Done', async () => {
    await typeText('Submission date', '2025-06-10');

    await pressButton('Done');

    expect(getButton('Submission date')).toHaveAccessibleName(/Tue, Jun 10/);
  });

  test('applies the initial date when Done follows no change', async () => {
    await pressButton('Done');

    expect(getButton('Submission date')).toHaveAccessibleName(/Today/);
  });

  test('drops the draft on Cancel', async () => {
    await typeText('Submission date', '2025-06-10');

    await pressButton('Cancel');
    await pressButton('Submission date');

    expect(screen.getByLabelText('Submission date')).toHaveDisplayValue(
      '2025-05-01',
    );
  });
});

describe('the picker dialog', () => {
  test('keeps the date when it is dismissed', async () => {
    const app = await renderApp();
    await openDatesPage();
    await pickValue(app, 'Submission date', '2025-06-10');

    await pickValue(app, 'Submission date', null);

    expect(getButton('Submission date')).toHaveAccessibleName(/Tue, Jun 10/);
  });

  test('shows an error when it fails to open', async () => {
    const app = await renderApp();
    await openDatesPage();
    app.dateTimePicker.open.mockRejectedValue(new Error('No current activity'));

    await pressButton('Submission date');

    expect(getToast()).toHaveTextContent(/Couldn’t open the picker/);
  });
});
