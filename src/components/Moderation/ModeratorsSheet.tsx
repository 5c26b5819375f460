import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { emailSchema } from '../../../domain/profile/credentials';
import { describeError } from '../../api/errors';
import { setModerator } from '../../api/moderation.api';
import type { Action } from '../../hooks/app/useAction';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServer } from '../../hooks/app/useServer';
import { Button, Columns, Sheet, Text, TextField } from '../ui';

export function ModeratorsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const server = useServer();
  const feedback = useFeedback();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: '' },
  });

  function submitting(isModerator: boolean): Action {
    return handleSubmit(async ({ email }) => {
      try {
        await setModerator(server, { email, isModerator });
        onClose();
        feedback.succeeded(
          isModerator ? 'Moderator added' : 'Moderator removed',
        );
      } catch (error) {
        setError('email', { message: describeError(error) });
      }
    });
  }

  return (
    <Sheet
      title="Moderators"
      onClose={onClose}
      footer={
        <Columns>
          <Button
            label="Remove role"
            variant="outline"
            onPress={submitting(false)}
          />
          <Button label="Give role" onPress={submitting(true)} />
        </Columns>
      }
    >
      <Text color="secondary">
        A moderator can hide or delete any place, and name other moderators.
      </Text>
      <TextField
        control={control}
        name="email"
        label="Member’s email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
