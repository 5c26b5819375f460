import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useIsMuted } from '../../hooks/player/useCues';
import { IconButton } from '../ui';

export function MuteButton({
  variant,
}: {
  variant: 'plain' | 'onNavy';
}): ReactNode {
  const [isMuted, setIsMuted] = useIsMuted();
  return (
    <IconButton
      variant={variant}
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? 'Unmute cues' : 'Mute cues'}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}
