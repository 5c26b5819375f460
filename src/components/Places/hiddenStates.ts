import type { Hider } from '../../../domain/places/place';
import type { Tone } from '../../theme';

export const HIDDEN_STATES: Record<
  Hider,
  { tone: Tone; title: string; message: string }
> = {
  author: {
    tone: 'grey',
    title: 'Hidden by its author',
    message: 'Only its author and moderators can see it.',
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
