import type { Elevation } from '../../../domain/geo/location';
import { nearestRecordedHeight } from '../../../domain/geo/recordedHeights';
import type { Position } from '../../../domain/places/place';
import { deployedIndexes } from './indexFiles';
import { terrainAt } from './terrain';

const AT_LANDMARK_M = 100;
const NEAR_LANDMARK_M = 300;
/** From here on a pixel is about that wide, and so tells more than a landmark nearby. */
const FINE_ZOOM = 9;

export async function heightAt(position: Position): Promise<Elevation> {
  const recorded = nearestRecordedHeight(
    deployedIndexes(),
    position,
    NEAR_LANDMARK_M,
  );
  if (recorded && recorded.distanceM <= AT_LANDMARK_M) {
    return { elevationM: recorded.elevationM, isEstimate: false };
  }
  const terrain = await terrainAt(position);
  const { elevationM } =
    recorded && terrain.zoom < FINE_ZOOM ? recorded : terrain;
  return { elevationM, isEstimate: true };
}
