import { kindOfGrade } from '../../units/grades';
import type { Objective } from './objective';

export interface Preset {
  label: string;
  objective: Objective;
}

const DAY_HIKE: Preset = {
  label: 'Day hike',
  objective: { kind: 'walk', distanceKm: 14, ascentM: 800, packKg: 4, days: 1 },
};
const HUT_TOUR: Preset = {
  label: 'Hut tour',
  objective: { kind: 'walk', distanceKm: 12, ascentM: 900, packKg: 8, days: 3 },
};
const SUMMIT: Preset = {
  label: 'Summit',
  objective: {
    kind: 'walk',
    distanceKm: 16,
    ascentM: 1400,
    packKg: 8,
    days: 2,
  },
};
const SHORT_RACE: Preset = {
  label: 'Short trail race',
  objective: { kind: 'run', distanceKm: 21, ascentM: 1000, packKg: 0, days: 1 },
};
const LONG_RACE: Preset = {
  label: 'Long trail race',
  objective: { kind: 'run', distanceKm: 50, ascentM: 3000, packKg: 0, days: 1 },
};
const ROUTE: Preset = {
  label: 'Route grade',
  objective: { kind: 'climb', grade: '6a', targetGrade: '6b' },
};
const BOULDER: Preset = {
  label: 'Boulder grade',
  objective: { kind: 'climb', grade: '5+', targetGrade: '6A+' },
};

export const PRESETS = [
  DAY_HIKE,
  HUT_TOUR,
  SUMMIT,
  SHORT_RACE,
  LONG_RACE,
  ROUTE,
  BOULDER,
];

const LONG_RACE_KM = 35;
const SUMMIT_ASCENT_M = 1200;

/** The preset that an objective is most like. */
export function presetLike(objective: Objective): Preset {
  if (objective.kind === 'climb') {
    return kindOfGrade(objective.grade) === 'route' ? ROUTE : BOULDER;
  }
  if (objective.kind === 'run') {
    return objective.distanceKm < LONG_RACE_KM ? SHORT_RACE : LONG_RACE;
  }
  if (objective.ascentM >= SUMMIT_ASCENT_M) {
    return SUMMIT;
  }
  return objective.days > 1 ? HUT_TOUR : DAY_HIKE;
}
