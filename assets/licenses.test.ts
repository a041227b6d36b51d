import {dependencies} from '../package.json';
import licenses from './licenses.json';

test('every runtime dependency has a licence notice', () => {
  const noticeNames = licenses.packages.map(({name}) => name);

  expect(noticeNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
