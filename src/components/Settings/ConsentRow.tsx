import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { updateProfile } from '../../stores/profile';
import { Row } from '../ui';

export function ConsentRow(): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();

  function withdraw(): void {
    updateProfile(account, { assistantConsentAt: undefined });
    feedback.succeeded('Nothing more goes to the assistant');
  }

  return (
    <Row
      icon={Sparkles}
      title="Stop sharing with the assistant"
      detail="It will ask again before anything is sent."
      onPress={withdraw}
    />
  );
}
