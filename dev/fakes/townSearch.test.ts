import { listTowns } from '../towns/towns';
import { buildSearchEntries, searchEntries } from './townSearch';

const entries = buildSearchEntries(listTowns());

test.each([
  ['denver co', 'Denver', 'CO'],
  ['Denver, IA', 'Denver', 'IA'],
  ['  Moab, Utah, USA ', 'Moab', 'UT'],
  ['st louis', 'St. Louis', 'MO'],
  ['Saint Louis', 'St. Louis', 'MO'],
  ['ft collins', 'Fort Collins', 'CO'],
  ['canon city', 'Cañon City', 'CO'],
  ['new york', 'New York City', 'NY'],
  ['washington dc', 'Washington, D.C.', 'DC'],
  ['flagst', 'Flagstaff', 'AZ'],
])('%j finds %s, %s first', (text, name, stateCode) => {
  expect(searchEntries(entries, text)[0]).toMatchObject({ layer: 'city', name, stateCode });
});

test('the name of a state finds the state first', () => {
  expect(searchEntries(entries, 'utah')[0]).toMatchObject({ layer: 'state', name: 'Utah' });
});

test.each(['zzzzqq', '?!'])('%j finds nothing', (text) => {
  expect(searchEntries(entries, text)).toEqual([]);
});
