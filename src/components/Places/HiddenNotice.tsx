import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { mainHider } from '../../../domain/places/moderation';
import type { Place } from '../../../domain/places/place';
import { Notice } from '../ui';
import { HIDDEN_STATES } from './hiddenStates';

/** Tells its author or a moderator why a place is off the map. */
export function HiddenNotice({ place }: { place: Place }): ReactNode {
  const hider = mainHider(place);
  return hider && <Notice icon={EyeOff} {...HIDDEN_STATES[hider]} />;
}
