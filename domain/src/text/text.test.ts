import { expect, it } from 'vitest';
import { countCharacters } from './characters';
import { optionsOf } from './labels';
import { plural } from './plural';

it.each([
  [' \n', 0],
  [' Ash \n', 3],
  ['👨‍👩‍👧‍👦🏴󠁧󠁢󠁷󠁬󠁳󠁿', 2],
  ['Ty\u0302', 2],
])('counts %j as %i characters', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

it('makes every count but one plural', () => {
  expect([0, 1, 1200].map((count) => plural(count, 'job'))).toEqual(['0 jobs', '1 job', '1,200 jobs']);
});

it('lists options in the order that they were declared', () => {
  expect(optionsOf({ rail: 'Rail', forestry: 'Forestry' })).toEqual([
    { id: 'rail', label: 'Rail' },
    { id: 'forestry', label: 'Forestry' },
  ]);
});
