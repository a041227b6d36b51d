import {fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {mascotMessages} from '../locales/mascotMessages';
import {flushUpdates, renderApp} from './renderApp';

/** An open modal covers the screen, so only its controls can be reached. */
const getTopLayer = () => {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal?.props.visible ? within(modal) : screen;
};

export const getControl = (role, name) => getTopLayer().getByRole(role, {name});

export const getButton = name => getControl('button', name);

export const queryButton = name => getTopLayer().queryByRole('button', {name});

export const getHeading = name => getControl('heading', name);

export const getAlert = () => getTopLayer().getByRole('alert');

export const getToast = () => screen.getByTestId('toast');

export const getRingProgress = name =>
  getControl('progressbar', name).props['aria-valuenow'];

/** Returns the accessibility labels of the matching controls, in screen order. */
export const listLabels = (role, name?) =>
  getTopLayer()
    .queryAllByRole(role, {name})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);

/** Returns the trigger of each English mascot message on the screen. */
export const listMessageTriggers = () => {
  const texts = screen.getAllByText(/./).map(({props}) => props.children);
  return mascotMessages
    .filter(message => texts.includes(message.textEn))
    .map(message => message.trigger);
};

export const listMascotImages = () =>
  screen.queryAllByTestId(/^mascot-(?!message)/, {includeHiddenElements: true});

/** Returns the file that was last passed to the share sheet, with its content. */
export const getSharedFile = ({share, files}) => {
  const file = share.sharedFiles.at(-1);
  return {...file, content: files.contentsByPath.get(file.path)};
};

export const pressControl = async (role, name) => {
  fireEvent.press(getControl(role, name));
  await flushUpdates();
};

export const pressButton = name => pressControl('button', name);

export const pressRadio = name => pressControl('radio', name);

export const toggleSwitch = name => pressControl('switch', name);

export const openTab = name => pressControl('tab', name);

export const typeText = async (label, text) => {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await flushUpdates();
};

/** Presses a date or time row, and answers the system dialog with `value`. */
export const pickValue = async ({dateTimePicker}, rowName, value) => {
  dateTimePicker.open.mockResolvedValueOnce(value);
  await pressButton(rowName);
};

export const typeDuration = async (buttonName, {hours, minutes}) => {
  await pressButton(buttonName);
  await typeText('Hours', hours);
  await typeText('Minutes', minutes);
  await pressButton('Done');
};

/** Swipes and drags need native gestures; each has an accessibility action too. */
export const runAccessibilityAction = async (buttonName, actionLabel) => {
  const button = getButton(buttonName);
  const action = button.props.accessibilityActions.find(
    ({label}) => label === actionLabel,
  );
  fireEvent(button, 'accessibilityAction', {
    nativeEvent: {actionName: action.name},
  });
  await flushUpdates();
};

export const selectMenuAction = async name => {
  await pressButton('More actions');
  await pressButton(name);
};

/** Goes from Today to page 2 of the wizard. */
export const openDatesPage = async ({
  title = 'Summer Book',
  category = undefined,
} = {}) => {
  await pressButton(/^(Create your first work|New work)$/);
  await typeText('Title', title);
  if (category) {
    await pressRadio(category);
  }
  await pressButton('Next');
};

/** Goes from Today to page 3 of the wizard. */
export const openPlanPage = async (
  dependencies,
  {submissionDate = '2025-06-10', ...basics} = {},
) => {
  await openDatesPage(basics);
  await pickValue(dependencies, 'Submission date', submissionDate);
  await pressButton('Next');
};

/** Renders the app and opens `work`, which is created after `options.works`. */
export const renderWorkDetail = async (work, {works = [], ...options} = {}) => {
  const dependencies = await renderApp({...options, works: [...works, work]});
  await openTab('Works');
  await pressButton(work.title);
  return dependencies;
};
