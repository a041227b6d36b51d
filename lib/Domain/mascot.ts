import type {CalendarDate} from './dates';
import type {MascotTrigger, Work} from './entities';
import {listOpenSteps} from './progress';

export interface MascotMessage {
  id: string;
  trigger: MascotTrigger;
  textJa: string;
  textEn: string;
}

export const getMascotTrigger = (
  activeWorks: Work[],
  isAnyWorkBehind: boolean,
  today: CalendarDate,
): MascotTrigger => {
  if (activeWorks.length === 0) {
    return 'noWork';
  }
  if (isAnyWorkBehind) {
    return 'behind';
  }
  const hasStepDue = activeWorks
    .flatMap(listOpenSteps)
    .some(step => step.endDate === today);
  return hasStepDue ? 'dueToday' : 'onTrack';
};

/** `randomValue` is in [0, 1). The result is never `previousMessage`. */
export const pickMascotMessage = (
  messages: MascotMessage[],
  trigger: MascotTrigger,
  previousMessage: MascotMessage | undefined,
  randomValue: number,
): MascotMessage => {
  const candidates = messages.filter(
    message =>
      message.trigger === trigger && message.id !== previousMessage?.id,
  );
  return candidates[Math.floor(randomValue * candidates.length)];
};
