import { nameKey } from './duplicates';

const keyOf = name => nameKey({ kind: 'spot', name });

it.each([
  ['Lake Ridge', ' lake  RIDGE '],
  ['Lake Ridge', 'Lakeridge'],
  ['Camp 1-2', 'Camp 1 - 2'],
  ['Hawaiʻi camp', 'Hawaii camp'],
  ['Lake Ridge', 'Lake\u200b Ridge!'],
  ['Pfälzer Hütte', 'Pfalzer Hutte'],
  ['Όλυμπος', 'ΟΛΥΜΠΟΣ'],
  ['Чёрное озеро', 'черное  ОЗЕРО'],
  ['槍ヶ岳 山荘', '槍ヶ岳山荘'],
])('takes %j and %j for one name', (one, other) => {
  expect(keyOf(one)).toBe(keyOf(other));
});

it.each([
  ['Camp 1', 'Camp 2'],
  ['Roof 7a+', 'Roof 7a'],
  ['Arête PD-', 'Arête PD+'],
  ['Grat WS+', 'Grat WS'],
  ['Roof7a+', 'Roof7a'],
  ['Camp ⛺', 'Camp 💧'],
  ['Эльбрус', 'Казбек'],
  ['富士山', '槍ヶ岳'],
])('tells %j from %j', (one, other) => {
  expect(keyOf(one)).not.toBe(keyOf(other));
});
