import type {ExtraTime, WorkingHours} from '../Domain/entities';
import type {WorkingHoursRepo} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {buildInsert} from './statements';

export const buildWorkingHoursStatements = ({
  weekdayMinutes,
  specialDayMinutes,
  extraTimes,
}: WorkingHours): SqlStatement[] => [
  {sql: 'DELETE FROM weekdayHours'},
  {sql: 'DELETE FROM specialDays'},
  {sql: 'DELETE FROM extraTimes'},
  ...weekdayMinutes.map((minutes, weekday) =>
    buildInsert('weekdayHours', {weekday, minutes}),
  ),
  ...Object.entries(specialDayMinutes).map(([date, minutes]) =>
    buildInsert('specialDays', {date, minutes}),
  ),
  ...extraTimes.map(extraTime => buildInsert('extraTimes', {...extraTime})),
];

export const createSqlWorkingHoursRepo = (
  driver: SqlDriver,
): WorkingHoursRepo => ({
  async load() {
    const [weekdayRows, specialDayRows, extraTimes] = await Promise.all([
      driver.query<{minutes: number}>(
        'SELECT minutes FROM weekdayHours ORDER BY weekday',
      ),
      driver.query<{date: string; minutes: number}>(
        'SELECT * FROM specialDays',
      ),
      driver.query<ExtraTime>(
        'SELECT id, startDate, endDate, minutes FROM extraTimes ORDER BY sequence',
      ),
    ]);
    return {
      weekdayMinutes: weekdayRows.map(row => row.minutes),
      specialDayMinutes: Object.fromEntries(
        specialDayRows.map(row => [row.date, row.minutes]),
      ),
      extraTimes,
    };
  },
  save: workingHours =>
    driver.executeBatch(buildWorkingHoursStatements(workingHours)),
});
