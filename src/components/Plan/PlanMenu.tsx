import Thermometer from 'lucide-react-native/icons/thermometer';
import Feather from 'lucide-react-native/icons/feather';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import type { Cycle } from '../../../domain/coach/plan/cycle';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
import { GoEasySheet } from '../Profile/GoEasySheet';
import { IconButton, MenuSheet, type MenuItem } from '../ui';

export function PlanMenu({ cycle }: { cycle: Cycle }): ReactNode {
  const actions = useCycleActions();
  const [sheet, setSheet] = useState<'menu' | 'goEasy'>();

  const illness: MenuItem = {
    title: 'I’m ill',
    detail: 'Pauses the plan, and brings you back gently.',
    icon: Thermometer,
    onPress: actions.pauseForIllness,
  };
  const items: MenuItem[] = [
    ...(cycle.isIll ? [] : [illness]),
    {
      title: 'Go easy on…',
      detail: 'Your knees, back, shoulders or fingers.',
      icon: Feather,
      onPress: () => setSheet('goEasy'),
    },
    cycle.state === 'paused'
      ? { title: 'Resume cycle', icon: Play, onPress: actions.resume }
      : {
          title: 'Pause cycle',
          detail:
            'For travel or a busy spell. The remaining dates move when you resume.',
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
        onPress={() => setSheet('menu')}
      />
      {sheet === 'goEasy' && (
        <GoEasySheet onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'menu' && (
        <MenuSheet
          title="This cycle"
          items={items}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
