import { yupResolver } from '@hookform/resolvers/yup';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  CONFIRMATION_WORD,
  deletionSchema,
  type DeletionRequest,
} from '../../../domain/account/deletion';
import { PlaceFateField } from '../../components/Settings/PlaceFateField';
import {
  Button,
  FormBody,
  Notice,
  OfflineBanner,
  Screen,
  TextField,
  TopBar,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useExportData } from '../../hooks/account/useExportData';
import { useIsOnline } from '../../hooks/app/useIsOnline';

export function DeleteAccount(): ReactNode {
  const deleteAccount = useDeleteAccount();
  const { exportData, progress } = useExportData();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm<DeletionRequest>({
    resolver: yupResolver(deletionSchema),
  });

  const footer = (
    <Button
      variant="danger"
      label="Delete my account"
      isDisabled={!isOnline || progress !== undefined}
      onPress={handleSubmit(deleteAccount)}
    />
  );

  return (
    <Screen>
      <TopBar title="Delete account" exit="back" />
      <OfflineBanner meaning="Deleting your account needs a connection." />
      <FormBody footer={footer}>
        <Notice
          tone="red"
          icon={TriangleAlert}
          title="This can’t be undone"
          message="Your profile, health checks, assessments, plans, sessions and their photos, badges, chats and summaries are erased from your phones and from our servers."
        >
          <Button
            variant="outline"
            icon={Download}
            label={progress ?? 'Export my data first'}
            isDisabled={!isOnline}
            onPress={exportData}
          />
        </Notice>
        <PlaceFateField control={control} />
        <TextField
          control={control}
          name="confirmation"
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </FormBody>
    </Screen>
  );
}
