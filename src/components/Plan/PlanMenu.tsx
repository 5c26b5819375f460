import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { IconButton, MenuSheet, type MenuItem } from '../ui';

export function PlanMenu({ isPaused }: { isPaused: boolean }): ReactNode {
  const actions = useCycleActions();
  const [isOpen, setIsOpen] = useState(false);

  const items: MenuItem[] = [
    isPaused
      ? { title: 'Resume cycle', icon: Play, onPress: actions.resume }
      : {
          title: 'Pause cycle',
          detail:
            'For illness or travel. The remaining dates move when you resume.',
          icon: Pause,
          onPress: actions.pause,
        },
    {
      title: 'Abandon cycle',
      icon: FlagOff,
      isDestructive: true,
      onPress: actions.abandon,
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Cycle options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="This cycle"
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
