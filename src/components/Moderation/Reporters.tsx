import FlagOff from 'lucide-react-native/icons/flag-off';
import User from 'lucide-react-native/icons/user';
import UserLock from 'lucide-react-native/icons/user-lock';
import { useState, type ReactNode } from 'react';
import type { Reporter } from '../../../domain/places/queue';
import { useMemberActions } from '../../hooks/places/useMemberActions';
import { Chip, ChipGroup, Field, MenuSheet, type MenuItem } from '../ui';

const FORMER_MEMBER = 'A former member';

/** Who reported a place, and what a moderator can do about each of them. */
export function Reporters({ reporters }: { reporters: Reporter[] }): ReactNode {
  const actions = useMemberActions();
  const [chosen, setChosen] = useState<Reporter>();

  function itemsFor(reporter: Reporter): MenuItem[] {
    const dismissAll = {
      title: 'Dismiss all their reports',
      icon: FlagOff,
      onPress: () => actions.dismissReportsOf(reporter),
    };
    const suspend = {
      title: 'Suspend',
      icon: UserLock,
      isDestructive: true,
      onPress: () => actions.suspend(reporter),
    };
    return reporter.name ? [dismissAll, suspend] : [dismissAll];
  }

  if (reporters.length === 0) {
    return null;
  }
  return (
    <Field label="Reported by">
      <ChipGroup>
        {reporters.map(reporter => (
          <Chip
            key={reporter.id}
            role="button"
            icon={User}
            label={reporter.name ?? FORMER_MEMBER}
            onPress={() => setChosen(reporter)}
          />
        ))}
      </ChipGroup>
      {chosen && (
        <MenuSheet
          title={chosen.name ?? FORMER_MEMBER}
          items={itemsFor(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Field>
  );
}
