import {mascotMessages} from './mascotMessages';

const listTexts = (trigger, field) =>
  mascotMessages
    .filter(message => message.trigger === trigger)
    .map(message => message[field]);

test.each(['noWork', 'onTrack', 'dueToday', 'behind', 'stepDone', 'workDone'])(
  '%s has at least six distinct messages in each language',
  trigger => {
    expect(new Set(listTexts(trigger, 'textEn')).size).toBeGreaterThanOrEqual(
      6,
    );
    expect(new Set(listTexts(trigger, 'textJa')).size).toBeGreaterThanOrEqual(
      6,
    );
  },
);

test('no noWork message assumes that this is the first work', () => {
  expect(listTexts('noWork', 'textEn').join()).not.toMatch(/first/i);
  expect(listTexts('noWork', 'textJa').join()).not.toMatch(
    /最初|初めて|はじめて/,
  );
});
