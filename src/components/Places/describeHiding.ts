import { mainHider } from '../../../domain/places/moderation';
import type { Hider, Place } from '../../../domain/places/place';
import type { Tone } from '../../theme';

interface Hiding {
  tone: Tone;
  title: string;
  message: string;
}

const OWN_HIDING: Hiding = {
  tone: 'grey',
  title: 'Hidden by you',
  message: 'Only you and moderators can see it.',
};

const HIDINGS: Record<Hider, Hiding> = {
  author: {
    tone: 'grey',
    title: 'Hidden by its author',
    message: 'Only its author can put it back on the map.',
  },
  reports: {
    tone: 'amber',
    title: 'Hidden for review',
    message:
      'Several members reported it. It is off the map until a moderator has looked at it.',
  },
  moderator: {
    tone: 'red',
    title: 'Hidden by a moderator',
    message: 'It stays off the map unless a moderator restores it.',
  },
};

/** Why the place is off the map, in words for this member. */
export function describeHiding(place: Place, uid?: string): Hiding | undefined {
  const hider = mainHider(place);
  return hider === 'author' && place.authorId === uid
    ? OWN_HIDING
    : hider && HIDINGS[hider];
}
