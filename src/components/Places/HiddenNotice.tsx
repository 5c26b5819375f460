import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { Place } from '../../../domain/places/place';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { Notice } from '../ui';
import { describeHiding } from './describeHiding';

/** Tells its author or a moderator why a place is off the map. */
export function HiddenNotice({ place }: { place: Place }): ReactNode {
  const hiding = describeHiding(place, useOptionalAccount()?.uid);
  return hiding && <Notice icon={EyeOff} {...hiding} />;
}
