// Made-up mountains, the same on every run, so that the preview needs no tiles.

export const TILE_PX = 512;
const RANGES_ROUND_THE_WORLD = 2600;
const CONTOURS_AT_ZOOM_11 = 22;

type Colour = [red: number, green: number, blue: number];
const MEADOW: Colour = [234, 239, 221];
const FOREST: Colour = [194, 214, 176];
const ROCK: Colour = [236, 233, 224];
const SHADOW: Colour = [110, 132, 112];
const CONTOUR: Colour = [142, 162, 124];
const RIVER: Colour = [166, 203, 233];
const PATH: Colour = [166, 124, 82];

function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

function paint(colour: Colour, over: Colour, share: number): void {
  const opacity = Math.min(1, Math.max(0, share));
  colour[0] = mix(colour[0], over[0], opacity);
  colour[1] = mix(colour[1], over[1], opacity);
  colour[2] = mix(colour[2], over[2], opacity);
}

/** Smooth waves, between -1 and 1, that bend each other so as not to repeat. */
function waves(x: number, y: number): number {
  const along = Math.sin(2.1 * x + 0.7 * y + 1.1 * Math.sin(1.7 * y));
  const across = Math.sin(2.3 * y - 0.9 * x + 1.2 * Math.sin(1.3 * x));
  return (along + across) / 2;
}

/** Rivers run where `valley` is 0, and paths where `path` is. */
interface Ground {
  valley: number;
  path: number;
  height: number;
}

function groundAt(x: number, y: number): Ground {
  const rough = waves(3.1 * y, 3.3 * x) + 0.25 * waves(8.3 * x, 7.9 * y);
  const valley = waves(x, y) + 0.07 * rough;
  const height = (Math.hypot(valley, 0.1) - 0.1) * (0.85 + 0.2 * rough);
  return { valley, height, path: waves(0.8 * y, 0.9 * x) + 0.09 * rough };
}

function colourOf(
  here: Ground,
  west: Ground,
  north: Ground,
  zoom: number,
  isDash: boolean,
): Colour {
  const slope = (of: keyof Ground): number =>
    Math.hypot(here[of] - west[of], here[of] - north[of]);
  const scale = 2 ** (zoom - 11);
  const contours = CONTOURS_AT_ZOOM_11 * Math.min(scale, 4);
  const level = here.height * contours + 0.5;
  const toContour = Math.abs(level - Math.round(level)) / contours;
  const shade = (west.height + north.height - 2 * here.height) * scale;
  const riverPx = Math.min(2.6 * scale + 0.4, 4);

  const colour: Colour = [...MEADOW];
  paint(colour, FOREST, here.height * 1.8);
  paint(colour, ROCK, (here.height - 0.62) * 3.5);
  paint(colour, SHADOW, shade * 22);
  paint(colour, CONTOUR, 0.55 * (1 - toContour / slope('height')));
  paint(colour, RIVER, riverPx - Math.abs(here.valley) / slope('valley'));
  if (isDash && zoom >= 10) {
    paint(colour, PATH, 1.3 - Math.abs(here.path) / slope('path'));
  }
  return colour;
}

export function drawRelief(
  zoom: number,
  column: number,
  row: number,
): ImageData {
  const tile = new ImageData(TILE_PX, TILE_PX);
  const step = RANGES_ROUND_THE_WORLD / 2 ** zoom / TILE_PX;
  const at = (x: number, y: number): Ground =>
    groundAt((column * TILE_PX + x) * step, (row * TILE_PX + y) * step);

  const above = Array.from({ length: TILE_PX }, (_, x) => at(x, -1));
  tile.data.fill(255);
  for (let y = 0; y < TILE_PX; y += 1) {
    let west = at(-1, y);
    above.forEach((north, x) => {
      const here = at(x, y);
      const runsDown =
        Math.abs(here.path - west.path) > Math.abs(here.path - north.path);
      const isDash = (runsDown ? y : x) % 8 < 5;
      const colour = colourOf(here, west, north, zoom, isDash);
      tile.data.set(colour, 4 * (y * TILE_PX + x));
      above[x] = here;
      west = here;
    });
  }
  return tile;
}
