import { sortBy } from '../lists';
import type { Sport } from '../profile/profile';
import { plainName } from '../text/spellings';
import type { Place, PlaceKind } from './place';

/** What the place form offers. Discovery understands most of them. */
export const SUGGESTED_TAGS: Record<PlaceKind, string[]> = {
  spot: [
    'crag',
    'boulder',
    'trail',
    'hill',
    'summit',
    'ridge',
    'glacier',
    'lake',
    'viewpoint',
  ],
  session: ['hill', 'trail', 'pull-up bar', 'crag', 'stairs', 'track', 'loop'],
  bivouac: [
    'room for tents',
    'out of the wind',
    'lake',
    'viewpoint',
    'glacier',
  ],
};

/** The tags that say what ground a place offers for a workout. */
export const TERRAIN_TAGS = {
  hill: ['hill', 'hill repeat', 'uphill', 'stair', 'vertical kilometre'],
  trail: ['trail', 'trail running', 'path', 'track', 'loop'],
  bar: ['bar', 'pull-up bar', 'outdoor gym', 'hangboard'],
  crag: ['crag', 'boulder', 'bouldering', 'sport climbing', 'multi-pitch'],
};

export const SPORT_TAGS: Record<Sport, string[]> = {
  climbing: [...TERRAIN_TAGS.crag, 'climbing', 'trad', 'via ferrata'],
  hiking: ['hiking', 'hike', 'trail', 'path', 'lake', 'viewpoint'],
  trailRunning: [...TERRAIN_TAGS.trail, ...TERRAIN_TAGS.hill, 'run', 'running'],
  mountaineering: ['mountaineering', 'alpine', 'summit', 'ridge', 'glacier'],
  bivouac: ['bivouac', 'room for tents'],
};

/** Whole tags match, whatever their case, spacing or plural: "no trail" is no trail. */
export function hasAnyTag(
  tags: readonly string[],
  wanted: readonly string[],
): boolean {
  const keys = wanted.map(tagKey);
  return tags.some(tag => keys.includes(tagKey(tag)));
}

export function isCrag({ kind, tags, facts }: Place): boolean {
  return (
    kind !== 'bivouac' &&
    (facts?.easiestGrade !== undefined || hasAnyTag(tags, TERRAIN_TAGS.crag))
  );
}

/** Most used first, each in the first spelling that was met. */
export function byPopularity(tags: readonly string[]): string[] {
  const uses = new Map<string, { tag: string; count: number }>();
  for (const tag of tags) {
    const key = tagKey(tag);
    const use = uses.get(key) ?? { tag, count: 0 };
    uses.set(key, { ...use, count: use.count + 1 });
  }
  return sortBy([...uses.values()], use => -use.count).map(use => use.tag);
}

/** Each map move compares the same few tags thousands of times. */
const tagKeys = new Map<string, string>();

function tagKey(tag: string): string {
  const key = tagKeys.get(tag) ?? plainName(tag).replace(/s$/, '');
  tagKeys.set(tag, key);
  return key;
}
