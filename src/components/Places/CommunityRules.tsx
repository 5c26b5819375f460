import Camera from 'lucide-react-native/icons/camera';
import Fence from 'lucide-react-native/icons/fence';
import Handshake from 'lucide-react-native/icons/handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Sheet, Text } from '../ui';

const RULES = [
  {
    icon: TriangleAlert,
    title: 'Tell it as it is',
    detail: 'Share places that you know, and name their dangers.',
  },
  {
    icon: Fence,
    title: 'Respect the land',
    detail: 'Send nobody onto private or protected ground.',
  },
  {
    icon: Handshake,
    title: 'Be decent',
    detail: 'No abuse, hate, sexual content or advertising.',
  },
  {
    icon: Camera,
    title: 'Share what is yours',
    detail: 'Use your own words and photos, and ask anyone who is in them.',
  },
];

interface Props {
  footer?: ReactNode;
  onClose: () => void;
}

export function CommunityRulesSheet({ footer, onClose }: Props): ReactNode {
  return (
    <Sheet title="Community rules" footer={footer} onClose={onClose}>
      <Text color="secondary">
        Moderators take down places that break these rules, and can suspend
        their authors.
      </Text>
      <View>
        {RULES.map(rule => (
          <Row key={rule.title} {...rule} />
        ))}
      </View>
    </Sheet>
  );
}

export function CommunityRulesRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={ScrollText}
        title="Community rules"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CommunityRulesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
