import { isAuthorOf } from '../../../domain/places/authorKey';
import {
  mainHider,
  REPORT_REASON_LABELS,
} from '../../../domain/places/moderation';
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
  takedown: {
    tone: 'amber',
    title: 'Waiting for a moderator',
    message:
      'A place here was taken off the map before, so a moderator looks at this one first.',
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
  if (!hider) {
    return undefined;
  }
  if (hider === 'author' && isAuthorOf(place, uid)) {
    return OWN_HIDING;
  }
  const hiding = HIDINGS[hider];
  const reason =
    place.hiddenFor && REPORT_REASON_LABELS[place.hiddenFor].toLowerCase();
  return reason
    ? { ...hiding, message: `Reason: ${reason}. ${hiding.message}` }
    : hiding;
}
