import UserCog from 'lucide-react-native/icons/user-cog';
import { useState, type ReactNode } from 'react';
import type { QueueList } from '../../../domain/places/queue';
import { ReportedReplies } from '../../components/Assistant/ReportedReplies';
import { ModeratorsSheet } from '../../components/Moderation/ModeratorsSheet';
import { QueuedPlaces } from '../../components/Moderation/QueuedPlaces';
import { SuspendedMembers } from '../../components/Moderation/SuspendedMembers';
import {
  IconButton,
  OfflineBanner,
  Screen,
  Segmented,
  TopBar,
} from '../../components/ui';

type Section = QueueList | 'replies' | 'members';

const SECTIONS: { value: Section; label: string }[] = [
  { value: 'reported', label: 'Reported' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'replies', label: 'Replies' },
  { value: 'members', label: 'Members' },
];

export function ModerationQueue(): ReactNode {
  const [section, setSection] = useState<Section>('reported');
  const [isChangingRoles, setIsChangingRoles] = useState(false);

  return (
    <Screen>
      <TopBar
        title="Moderation queue"
        exit="back"
        action={
          <IconButton
            icon={UserCog}
            label="Moderators"
            onPress={() => setIsChangingRoles(true)}
          />
        }
      >
        <Segmented options={SECTIONS} value={section} onChange={setSection} />
      </TopBar>
      <OfflineBanner meaning="Moderating needs a connection." />
      {section === 'reported' && <QueuedPlaces list="reported" />}
      {section === 'hidden' && <QueuedPlaces list="hidden" />}
      {section === 'replies' && <ReportedReplies />}
      {section === 'members' && <SuspendedMembers />}
      {isChangingRoles && (
        <ModeratorsSheet onClose={() => setIsChangingRoles(false)} />
      )}
    </Screen>
  );
}
