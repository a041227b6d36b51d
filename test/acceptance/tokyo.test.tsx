/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Tokyo"}
 */
import {renderApp} from '../renderApp';
import {openPlanPage, pressButton} from '../userActions';

// At both times it is still 04-30 in UTC.
test.each(['00:30', '08:00'])(
  'at %s in Tokyo the picker opens on the local date and stores the picked one',
  async time => {
    const app = await renderApp({today: '2025-05-01', time});

    await openPlanPage(app, {submissionDate: '2025-06-10'});
    await pressButton('Create');

    expect(app.dateTimePicker.open.mock.lastCall[0]).toMatchObject({
      value: '2025-05-01',
      minimumDate: '2025-05-01',
    });
    expect(app.database.getRecords().works).toMatchObject([
      {startDate: '2025-05-01', submissionDate: '2025-06-10'},
    ]);
  },
);
