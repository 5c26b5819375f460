import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { emailSchema } from '../../../domain/profile/credentials';
import { describeError } from '../../api/errors';
import { AuthCard } from '../../components/Auth/AuthCard';
import { Button, ProblemNotice, TextField } from '../../components/ui';
import { usePasswordReset } from '../../hooks/account/usePasswordReset';
import type { ScreenProps } from '../../routes';

export function PasswordReset({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactNode {
  const reset = usePasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: route.params,
  });

  if (reset.isSuccess) {
    return (
      <AuthCard
        title="Check your email"
        subtitle={`If ${reset.variables} has an account, a link to choose a new password is on its way.`}
      >
        <Button label="Back to sign in" onPress={navigation.goBack} />
      </AuthCard>
    );
  }
  return (
    <AuthCard
      title="Reset your password"
      subtitle="We’ll email you a link to choose a new one."
    >
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      {reset.isError && <ProblemNotice problem={describeError(reset.error)} />}
      <Button
        label="Send the link"
        isBusy={reset.isPending}
        onPress={handleSubmit(({ email }) => reset.mutate(email))}
      />
    </AuthCard>
  );
}
