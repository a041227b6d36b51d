import {fireEvent, render, screen} from '@testing-library/react-native';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: {open: mockOpenDialog},
}));

const DATE_REQUEST = {
  mode: 'date',
  value: '2025-06-10',
  minimumDate: '2025-05-01',
  maximumDate: '2025-06-30',
};
const EXPECTED_DATE_OPTIONS = {
  mode: 'date',
  value: new Date(2025, 5, 10, 12, 0),
  minimumDate: new Date(2025, 4, 1, 0, 0),
  maximumDate: new Date(2025, 5, 30, 23, 59),
};

// The adapter selects its presentation when it is loaded.
const loadPicker = platform => {
  let picker;
  jest.isolateModules(() => {
    require('react-native').Platform.OS = platform;
    picker = require('./nativeDateTimePicker').nativeDateTimePicker;
  });
  return picker;
};

test.each([
  ['android', 'dialog'],
  ['ios', 'inline'],
])('the presentation on %s is %s', (platform, expected) => {
  expect(loadPicker(platform).presentation).toBe(expected);
});

describe('on Android', () => {
  const openDialog = request => {
    const result = loadPicker('android').open(request, {
      confirm: '決定',
      cancel: 'キャンセル',
    });
    const [options] = mockOpenDialog.mock.lastCall;
    return {result, options};
  };

  test('passes local noon within limits that cover whole days', () => {
    expect(openDialog(DATE_REQUEST).options).toMatchObject(
      EXPECTED_DATE_OPTIONS,
    );
  });

  test('passes the button labels', () => {
    expect(openDialog(DATE_REQUEST).options).toMatchObject({
      positiveButton: {label: '決定'},
      negativeButton: {label: 'キャンセル'},
    });
  });

  test('passes a time on a day without a daylight saving change', () => {
    expect(openDialog({mode: 'time', value: '02:30'}).options).toMatchObject({
      mode: 'time',
      value: new Date(new Date().getFullYear(), 0, 1, 2, 30),
    });
  });

  test('resolves to the local date of the selection', async () => {
    const {result, options} = openDialog(DATE_REQUEST);

    options.onValueChange({}, new Date(2025, 5, 12, 0, 30));

    expect(await result).toBe('2025-06-12');
  });

  test('resolves to the local time of the selection', async () => {
    const {result, options} = openDialog({mode: 'time', value: '09:00'});

    options.onValueChange({}, new Date(2025, 0, 1, 20, 5));

    expect(await result).toBe('20:05');
  });

  test('resolves to null when the dialog is dismissed', async () => {
    const {result, options} = openDialog(DATE_REQUEST);

    options.onDismiss();

    expect(await result).toBeNull();
  });

  test('rejects when the dialog fails', async () => {
    const {result, options} = openDialog(DATE_REQUEST);

    options.onError(new Error('no activity'));

    await expect(result).rejects.toThrow('no activity');
  });
});

describe('on iOS', () => {
  const renderControl = props => {
    const {Control} = loadPicker('ios');
    render(
      <Control
        request={DATE_REQUEST}
        accessibilityLabel="Submission date"
        language="en"
        onChange={jest.fn()}
        {...props}
      />,
    );
    return screen.getByLabelText('Submission date');
  };

  test('passes local noon within limits that cover whole days', () => {
    expect(renderControl().props).toMatchObject(EXPECTED_DATE_OPTIONS);
  });

  test.each([
    ['ja', 'ja-JP'],
    ['en', 'en-GB'],
  ])('shows a spinner for language %s in locale %s', (language, locale) => {
    expect(renderControl({language}).props).toMatchObject({
      display: 'spinner',
      locale,
    });
  });

  test('reports the local date of the selection', () => {
    const onChange = jest.fn();

    fireEvent(
      renderControl({onChange}),
      'valueChange',
      {},
      new Date(2025, 5, 12, 23, 59),
    );

    expect(onChange).toHaveBeenCalledWith('2025-06-12');
  });
});
