import { fold, foldedWords } from './fold';

it.each([
  ['Bélâbre', 'belabre'],
  ['Vendœuvres', 'vendoeuvres'],
  ["L'Aigle", 'l’aigle'],
  ['Großglockner', 'GROSSGLOCKNER'],
  ['Όλυμπος', 'ΟΛΥΜΠΟΣ'],
  ['Lake  Ridge', 'lakeridge'],
])('treats %s and %s as the same', (name, typed) => {
  expect(fold(typed)).toBe(fold(name));
});

it.each([
  ['富士山', '立山'],
  ['かき', 'かぎ'],
])('tells %s from %s', (one, other) => {
  expect(fold(one)).not.toBe(fold(other));
});

it('splits words at punctuation', () => {
  expect(foldedWords('Col d’Arsine (nord)')).toEqual([
    'col',
    'd',
    'arsine',
    'nord',
  ]);
});
