import type { Bounds } from '../../../domain/places/geometry';
import type { Position } from '../../../domain/places/place';
import type { Fix, MapServices } from '../../../src/services/map';

type Whereabouts = (Position & Partial<Fix>) | 'denied' | 'slow';

/** All of the map's services that draw nothing. */
export interface MapDeviceStandIns extends Pick<
  MapServices,
  'findLocation' | 'offlinePacks' | 'openDirections'
> {
  /** It is denied at first. While it is slow, requests wait for the next call. */
  setLocation(whereabouts: Whereabouts): void;
  packs: Map<string, Bounds>;
  directions: Position[];
}

const PACK_BYTES = 24_000_000;

export function mapDeviceStandIns(): MapDeviceStandIns {
  const packs = new Map<string, Bounds>();
  const directions: Position[] = [];
  const waiting: ((answer: Fix | 'denied') => void)[] = [];
  let whereabouts: Whereabouts = 'denied';

  function setLocation(next: Whereabouts): void {
    whereabouts = next;
    if (next !== 'slow') {
      const answer = next === 'denied' ? next : { accuracyM: 5, ...next };
      waiting.splice(0).forEach(reply => reply(answer));
    }
  }

  return {
    packs,
    directions,
    setLocation,
    findLocation: () =>
      new Promise(reply => {
        waiting.push(reply);
        setLocation(whereabouts);
      }),
    async openDirections({ lat, lng }) {
      directions.push({ lat, lng });
    },
    offlinePacks: {
      async download(id, bounds) {
        packs.set(id, bounds);
        return PACK_BYTES;
      },
      async remove(id) {
        packs.delete(id);
      },
    },
  };
}
