import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { formatCount } from '../../../domain/units/format';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useStoredValue } from '../../hooks/app/useStoredValue';
import { isStillHeld } from '../../stores/discovery';
import type { SignInEnd } from '../../stores/membership';
import { Notice } from '../ui';

const HELD_DISCOVERY = {
  title: 'Your discovery session is waiting',
  message:
    'This phone holds it for a day. Sign in or create an account to keep it.',
};

/** Says why a sign-in ended, or what this phone holds for the next one. */
export function WelcomeNotice(): ReactNode {
  const { phoneStorage, services } = useRuntime();
  const [end] = useStoredValue(phoneStorage, 'signInEnd');
  const [discovery] = useStoredValue(phoneStorage, 'heldDiscovery');
  const words = isStillHeld(discovery, services.now())
    ? HELD_DISCOVERY
    : end && describeEnd(end);

  return words && <Notice tone="blue" icon={Info} {...words} />;
}

function describeEnd(end: SignInEnd): { title: string; message: string } {
  if (end.reason === 'deleted') {
    return {
      title: 'The account was deleted',
      message: 'Its copy on this phone has been erased too.',
    };
  }
  const nextStep =
    end.unsent > 0
      ? `Sign in again to send ${formatCount(end.unsent, 'change')} that this phone has kept.`
      : 'Sign in again to carry on.';
  return {
    title: 'Your sign-in has expired',
    message: `That happens when the password is changed. ${nextStep}`,
  };
}
