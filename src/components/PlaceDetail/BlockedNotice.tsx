import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useUnblock } from '../../hooks/places/useBlockedAuthors';
import { Button, Notice } from '../ui';

export function BlockedNotice({ authorKey }: { authorKey: string }): ReactNode {
  const unblock = useUnblock();
  return (
    <Notice
      tone="grey"
      icon={UserX}
      title="You blocked this author"
      message="Their places stay off your map and out of your search."
    >
      <Button
        label="Unblock"
        variant="outline"
        onPress={() => unblock(authorKey)}
      />
    </Notice>
  );
}
