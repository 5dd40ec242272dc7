import licences from 'assets/data/licences.json';
import { dependencies } from '../../package.json';

const ASSET_NAMES = ['EfficientNetV2-S', 'Fira Sans', 'Noto Sans', 'Material Design Icons'];

it('lists the licence of each bundled asset and dependency, as written by npm run build:licences', () => {
  const completeEntries = licences.filter(({ licence, text }) => licence && text);
  expect(completeEntries.map(entry => entry.name)).toEqual([...ASSET_NAMES, ...Object.keys(dependencies)]);
});
