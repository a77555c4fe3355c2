import { matchMenuSearch } from '../src/features/account/match-menu-search';

test.each([
  ['team', true],
  ['riders staff', true],
  ['Drivers', true],
  ['team colour', false],
])('whether "%s" finds the team entry is %s', (searchText, expectedMatch) => {
  expect(matchMenuSearch('Team Owners, staff and riders', searchText)).toBe(expectedMatch);
});
