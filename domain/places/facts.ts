import type { Grade } from '../units/grades';

export const BIVOUAC_RULES = [
  'allowed',
  'duskToDawn',
  'permit',
  'notAllowed',
] as const;
export type BivouacRule = (typeof BIVOUAC_RULES)[number];

export const WATER_SUPPLIES = ['allYear', 'inSeason', 'none'] as const;
export type WaterSupply = (typeof WATER_SUPPLIES)[number];

export const SHELTERS = ['pitch', 'openShelter', 'hut'] as const;
export type Shelter = (typeof SHELTERS)[number];

/** What someone needs to know to plan a day or a night. An absent fact is unknown. */
export interface Facts {
  /** One way, from the road. */
  walkInMin?: number;
  walkInAscentM?: number;
  /** Only a bivouac has these three. */
  rule?: BivouacRule;
  water?: WaterSupply;
  shelter?: Shelter;
  /** A crag has both or neither. */
  easiestGrade?: Grade;
  hardestGrade?: Grade;
}

export const RULE_LABELS: Record<BivouacRule, string> = {
  allowed: 'Allowed',
  duskToDawn: 'Dusk to dawn only',
  permit: 'Permit needed',
  notAllowed: 'Not allowed',
};

export const WATER_LABELS: Record<WaterSupply, string> = {
  allYear: 'Water all year',
  inSeason: 'Water in season',
  none: 'No water',
};

export const SHELTER_LABELS: Record<Shelter, string> = {
  pitch: 'Tent pitch',
  openShelter: 'Open shelter',
  hut: 'Hut',
};
