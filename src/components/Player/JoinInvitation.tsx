import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useRuntime } from '../../hooks/app/useRuntime';
import { dropDiscoverySession } from '../../stores/discovery';
import { AuthCard } from '../Auth/AuthCard';
import { Button } from '../ui';

/** Ends the discovery session. Leaving it, when signing up is possible, lets the session go. */
export function JoinInvitation(): ReactNode {
  const navigation = useNavigation();
  const { phoneStorage } = useRuntime();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isOnline) {
          dropDiscoverySession(phoneStorage);
        }
      }),
    [navigation, phoneStorage, isOnline],
  );

  return (
    <AuthCard
      title="That’s your first session"
      subtitle={
        isOnline
          ? 'Create an account to keep it, test your level and get a plan of your own.'
          : 'There is no signal to create an account. This phone holds your session for a day, and adds it when you sign in.'
      }
    >
      <Button
        label="Create an account"
        onPress={() => navigation.navigate('SignIn', { isNewAccount: true })}
      />
      <Button
        variant="outline"
        label="I already have one"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button variant="quiet" label="Not now" onPress={navigation.goBack} />
    </AuthCard>
  );
}
