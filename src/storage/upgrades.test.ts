import { memoryStore } from '../../dev/standIns/storage';
import { readStored } from './stored';
import { openUpgradedStorage } from './upgrades';

function upgraded(values) {
  const storage = memoryStore(new Map(Object.entries(values)));
  return openUpgradedStorage({ openStorage: () => storage }, 'phone');
}

it.each([
  ['assistant/draft', 'assistant/unsentText', 'Is "7a" too hard?'],
  ['placeToSave', 'heldSave', 'lake-ridge'],
])('keeps the text that format 1 held under %s', (oldKey, key, text) => {
  expect(readStored(upgraded({ [oldKey]: text }), key)).toBe(text);
});

it('gives the same result after a kill in the middle of a step', () => {
  const storage = upgraded({ placeToSave: 'lake', heldSave: '"lake"' });

  expect(readStored(storage, 'heldSave')).toBe('lake');
});
