import { idsIn } from '../shell/idsIn';

test.each([
  [undefined, []],
  ['', []],
  ['a,b', ['a', 'b']],
  [
    ['a', 'b,c'],
    ['a', 'b', 'c'],
  ],
])('the route parameter %j holds the ids %j', (parameter, ids) => {
  expect(idsIn(parameter)).toEqual(ids);
});
