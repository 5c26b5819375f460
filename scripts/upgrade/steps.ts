import { rebuildCells } from '../../functions/src/map/rebuildCells';
import { upgradePlaces } from '../../functions/src/places/upgrade';
import { rebuildSearch } from '../../functions/src/search/rebuild';

/** In this order, since the later ones are made from the places. */
const STEPS = {
  'the places': upgradePlaces,
  'the map’s cells': rebuildCells,
  'place search': rebuildSearch,
};

/** Brings all that the server derives up to this release. It is safe to repeat. */
export async function upgradeServerData(
  onStep?: (subject: string) => void,
): Promise<void> {
  for (const [subject, step] of Object.entries(STEPS)) {
    onStep?.(subject);
    await step();
  }
}
