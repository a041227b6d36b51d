import {buildStep, buildWork} from '../../test/builders';
import {getMascotTrigger, pickMascotMessage} from './mascot';

test('the trigger is noWork without an active work', () => {
  expect(getMascotTrigger([], false, '2025-05-01')).toBe('noWork');
});

test.each([
  ['behind, although a step is due', true, '2025-05-01', 0, 'behind'],
  ['dueToday when a step ends today', false, '2025-05-01', 95, 'dueToday'],
  ['onTrack when the due step is done', false, '2025-05-01', 100, 'onTrack'],
  ['onTrack when no step ends today', false, '2025-05-02', 0, 'onTrack'],
])('the trigger is %s', (_, isBehind, endDate, progress, expectedTrigger) => {
  const work = buildWork({steps: [buildStep({endDate, progress})]});

  expect(getMascotTrigger([work], isBehind, '2025-05-01')).toBe(
    expectedTrigger,
  );
});

describe('pickMascotMessage', () => {
  const messages = [
    {id: 'a', trigger: 'onTrack'},
    {id: 'b', trigger: 'onTrack'},
    {id: 'c', trigger: 'onTrack'},
    {id: 'd', trigger: 'behind'},
  ];
  const listPickedIds = previousMessage =>
    [0, 0.5, 0.999].map(
      randomValue =>
        pickMascotMessage(messages, 'onTrack', previousMessage, randomValue).id,
    );

  test('can pick each message of the trigger', () => {
    expect(listPickedIds(undefined)).toEqual(['a', 'b', 'c']);
  });

  test('never repeats the previous message', () => {
    expect(listPickedIds(messages[1])).toEqual(['a', 'c', 'c']);
  });
});
