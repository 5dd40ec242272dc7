import licences from 'assets/data/licences.json';
import { dependencies } from '../../package.json';

it('lists the licence of each dependency, as written by npm run build:licences', () => {
  const completeEntries = licences.filter(({ licence, text }) => licence && text);
  expect(completeEntries.map(entry => entry.name)).toEqual(['Fira Sans', ...Object.keys(dependencies)]);
});
