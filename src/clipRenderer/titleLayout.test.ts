import { wrapTitle } from './titleLayout';

const fitsOnLine = (text: string) => [...text].length <= 10;

it.each([
  ['River loop', ['River loop']],
  ['<b>"A"</b>', ['<b>"A"</b>']],
  ['Sunday river loop', ['Sunday', 'river loop']],
  ['Sunday river loop with Rui', ['Sunday', 'river loo…']],
  ['Supercalifragilistic', ['Supercalif', 'ragilistic']],
  ['🏃'.repeat(12), ['🏃'.repeat(10), '🏃🏃']],
])('lays out %s as %j', (title, expectedLines) => {
  expect(wrapTitle(title, fitsOnLine)).toEqual(expectedLines);
});
