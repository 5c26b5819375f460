import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useRuntime } from '../../hooks/app/useRuntime';
import { AuthCard } from '../Auth/AuthCard';
import { Button } from '../ui';

/** Ends the discovery session. Leaving it without an account lets the session go. */
export function JoinInvitation(): ReactNode {
  const navigation = useNavigation();
  const { visit } = useRuntime();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        visit.setState({ discoverySession: undefined }),
      ),
    [navigation, visit],
  );

  return (
    <AuthCard
      title="That’s your first session"
      subtitle="Create an account to keep it, test your level and get a plan of your own."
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
