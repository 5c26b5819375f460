import { yupResolver } from '@hookform/resolvers/yup';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  MIN_PASSWORD_LENGTH,
  newAccountSchema,
  signInSchema,
  type Credentials,
} from '../../../domain/profile/credentials';
import { AuthCard } from '../../components/Auth/AuthCard';
import { LegalLinks } from '../../components/Auth/LegalLinks';
import {
  Button,
  IconButton,
  ProblemNotice,
  Segmented,
  TextField,
} from '../../components/ui';
import { useSignInAttempt } from '../../hooks/account/useSignInAttempt';
import { useRuntime } from '../../hooks/app/useRuntime';
import type { ScreenProps } from '../../routes';

const CHOICES = [
  { value: false, label: 'I have an account' },
  { value: true, label: 'I’m new here' },
];
const RETURNING = {
  title: 'Welcome back',
  subtitle: 'Sign in to pick up your plan.',
  action: 'Sign in',
  schema: signInSchema,
};
const JOINING = {
  title: 'Create your account',
  subtitle: 'Keep your plan, your sessions and your places.',
  action: 'Create account',
  schema: newAccountSchema,
};

export function SignIn({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactNode {
  const { membership } = useRuntime();
  const [isNew, setIsNew] = useState(route.params?.isNewAccount ?? false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { title, subtitle, action, schema } = isNew ? JOINING : RETURNING;
  const attempt = useSignInAttempt(
    isNew ? membership.createAccount : membership.signIn,
  );
  const { control, handleSubmit, getValues } = useForm<Credentials>({
    resolver: yupResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  // Not awaited, so that Cancel frees the button while the request hangs.
  const submit = handleSubmit(credentials => {
    attempt.start(credentials);
  });

  return (
    <AuthCard title={title} subtitle={subtitle}>
      <Segmented options={CHOICES} value={isNew} onChange={setIsNew} />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordShown}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <View style={styles.reveal}>
            <IconButton
              icon={isPasswordShown ? EyeOff : Eye}
              label={isPasswordShown ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          </View>
        }
      />
      <ProblemNotice problem={attempt.problem} />
      <View>
        <Button label={action} isBusy={attempt.isPending} onPress={submit} />
        {attempt.isPending ? (
          <Button variant="quiet" label="Cancel" onPress={attempt.cancel} />
        ) : (
          !isNew && (
            <Button
              variant="quiet"
              label="Forgot your password?"
              onPress={() =>
                navigation.navigate('PasswordReset', {
                  email: getValues('email'),
                })
              }
            />
          )
        )}
      </View>
      {isNew && <LegalLinks />}
    </AuthCard>
  );
}

const styles = StyleSheet.create({
  reveal: { marginRight: -12 },
});
