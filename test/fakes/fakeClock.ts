import {toLocalDateTime} from '../../lib/Domain/dates';

export const createFakeClock = (initialDate: string, initialTime: string) => {
  let now = toLocalDateTime(initialDate, initialTime);
  return {
    getNow: () => now,
    setNow(date: string, time = initialTime) {
      now = toLocalDateTime(date, time);
    },
  };
};
