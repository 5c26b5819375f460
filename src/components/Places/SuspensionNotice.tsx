import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactNode } from 'react';
import { SUSPENSION_MESSAGE } from '../../../domain/places/queue';
import { Notice } from '../ui';

export function SuspensionNotice(): ReactNode {
  return <Notice tone="red" icon={UserLock} message={SUSPENSION_MESSAGE} />;
}
