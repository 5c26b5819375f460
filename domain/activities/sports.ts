import { MAX_SPORT_NAME_LENGTH, type Session } from '../logbook/session';
import { cutTo } from './titles';

type Sport = Pick<Session, 'type' | 'sportName'>;

const RIDE: Sport = { type: 'training', sportName: 'Ride' };

/** The numbers are those of Strava's older GPX files. */
const KNOWN: [RegExp, Sport][] = [
  [/^(?!motor|horse).*(cycl|bik|ride\b|mtb)|^1$/, RIDE],
  [/swim/, { type: 'training', sportName: 'Swim' }],
  [/run\b|running|jog|^9$/, { type: 'run' }],
  [/^(?!ski).*(hik|walk|trek|mountaineer|snowshoe)|^(4|10)$/, { type: 'hike' }],
  [/^(?!floor|stair).*climb|boulder/, { type: 'climb' }],
  [/^(training|[1-9]\d*)$/, { type: 'training' }],
];
const UNNAMED =
  /^(0*|generic|other|unknown|undefined|all|track|track me|navigate|expedition)$/;

const FASTEST_WALK_KMH = 6.5;
const FASTEST_RUN_KMH = 15;

/** The type of session for a file's own word. Where it has none, the speed decides. */
export function sportNamed(
  word: string | undefined,
  speedKmh: number | undefined,
): Sport {
  const name = (word ?? '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
  const known = KNOWN.find(([pattern]) => pattern.test(name));
  if (known) {
    return known[1];
  }
  if (UNNAMED.test(name)) {
    return sportAt(speedKmh);
  }
  const sportName = name.charAt(0).toUpperCase() + name.slice(1);
  return {
    type: 'training',
    sportName: cutTo(sportName, MAX_SPORT_NAME_LENGTH),
  };
}

function sportAt(speedKmh: number | undefined): Sport {
  if (!speedKmh || speedKmh > FASTEST_RUN_KMH) {
    return { type: 'training' };
  }
  return { type: speedKmh > FASTEST_WALK_KMH ? 'run' : 'hike' };
}
