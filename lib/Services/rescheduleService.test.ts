import {buildDeadline, buildStep, buildWork} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {setSpecialDay} from '../Domain/workingHours';

const surcharge = buildDeadline({name: 'Surcharge', date: '2025-06-13'});
const work = buildWork({
  id: 'work',
  submissionDate: '2025-06-10',
  bufferDays: 2,
  deadlines: [buildDeadline({date: '2025-06-10', isTarget: true}), surcharge],
  steps: [
    ['storyboard', 7, '2025-05-06', '2025-05-12', 100],
    ['lineArt', 10, '2025-05-13', '2025-05-22', 90],
    ['colouring', 14, '2025-05-23', '2025-06-05', 0],
    ['printFiles', 3, '2025-06-06', '2025-06-08', 0],
  ].map(([id, weightDays, startDate, endDate, progress]) =>
    buildStep({id, weightDays, startDate, endDate, progress}),
  ),
});
const extraTime = {startDate: '2025-05-28', endDate: '2025-06-08', minutes: 30};

const startLateWork = (planningMode = 'days') =>
  startTestRuntime({today: '2025-05-28', works: [{...work, planningMode}]});

test('commits new dates for the open steps, from today', async () => {
  const app = await startLateWork();

  await app.services.rescheduleWork('work', {type: 'keepDeadline'});

  expect((await app.loadCommittedData()).works[0].steps).toEqual([
    work.steps[0],
    {...work.steps[1], startDate: '2025-05-28', endDate: '2025-05-28'},
    {...work.steps[2], startDate: '2025-05-29', endDate: '2025-06-06'},
    {...work.steps[3], startDate: '2025-06-07', endDate: '2025-06-08'},
  ]);
});

test('commits the dates and the extra time in one transaction', async () => {
  const app = await startLateWork('hours');
  const executeBatch = jest.spyOn(app.sqliteFile.driver, 'executeBatch');

  await app.services.rescheduleWork('work', {type: 'addTime', extraTime});

  const {works, workingHours} = await app.loadCommittedData();
  expect(executeBatch).toHaveBeenCalledTimes(1);
  expect(works[0].steps[1].startDate).toBe('2025-05-28');
  expect(workingHours.extraTimes).toMatchObject([extraTime]);
});

test('rejects keeping a submission date that has passed', async () => {
  const {services} = await startTestRuntime({
    today: '2025-06-11',
    works: [work],
  });

  await expect(
    services.rescheduleWork('work', {type: 'keepDeadline'}),
  ).rejects.toThrow('submissionDate 2025-06-10 precedes today 2025-06-11');
});

describe('undoReschedule', () => {
  test.each([
    {type: 'keepDeadline'},
    {type: 'useBuffer', dayCount: 2},
    {type: 'addTime', extraTime},
    {type: 'moveToDeadline', deadline: surcharge},
    {type: 'pickDate', submissionDate: '2025-07-01', eventDate: '2025-07-06'},
  ])('reverts everything that $type changed', async option => {
    const app = await startLateWork('hours');
    const previousData = await app.loadCommittedData();
    const undoState = await app.services.rescheduleWork('work', option);

    await app.services.undoReschedule(undoState);

    expect(await app.loadCommittedData()).toEqual({
      ...previousData,
      works: [{...previousData.works[0], updatedAt: expect.any(String)}],
    });
  });

  test('keeps the progress logged after the reschedule', async () => {
    const {services, loadCommittedData} = await startLateWork();
    const undoState = await services.rescheduleWork('work', {
      type: 'keepDeadline',
    });
    await services.changeProgress(
      {workId: 'work', stepId: 'colouring'},
      {type: 'set', progress: 35},
    );

    await services.undoReschedule(undoState);

    expect((await loadCommittedData()).works[0].steps[2]).toMatchObject({
      startDate: '2025-05-23',
      progress: 35,
    });
  });

  test('removes only its own extra time from the working hours', async () => {
    const {services, loadCommittedData} = await startLateWork('hours');
    await services.rescheduleWork('work', {type: 'addTime', extraTime});
    const undoState = await services.rescheduleWork('work', {
      type: 'addTime',
      extraTime: {...extraTime, minutes: 60},
    });
    await services.updateWorkingHours(hours =>
      setSpecialDay(hours, '2025-06-01', 0),
    );

    await services.undoReschedule(undoState);

    expect((await loadCommittedData()).workingHours).toMatchObject({
      specialDayMinutes: {'2025-06-01': 0},
      extraTimes: [{minutes: 30}],
    });
  });
});
