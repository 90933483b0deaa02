import { getInitial } from './getInitial';

test.each([
  ['晴天旋風', '晴'],
  ['小凱', '凱'],
  ['ｋｉｋｉ', 'K'],
  ['🔥火神', '火'],
  ['🔥🔥', '★'],
])('the initial of %s is %s', (nickname, expectedInitial) => {
  expect(getInitial(nickname)).toBe(expectedInitial);
});
