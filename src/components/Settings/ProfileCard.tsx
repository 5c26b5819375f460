import type { ReactNode } from 'react';
import { SPORT_LABELS } from '../../../domain/profile/profile';
import { useAccount } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/profile/useProfile';
import { Headline, RidgeCard } from '../ui';

export function ProfileCard(): ReactNode {
  const { email } = useAccount();
  const profile = useProfile();

  return (
    profile && (
      <RidgeCard>
        <Headline
          overline={profile.sports
            .map(sport => SPORT_LABELS[sport])
            .join(' · ')}
          title={profile.displayName}
          detail={email}
        />
      </RidgeCard>
    )
  );
}
