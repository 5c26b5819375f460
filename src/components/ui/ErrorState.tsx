import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeError, OfflineError } from '../../api/errors';
import type { Action } from '../../hooks/app/useAction';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry: Action;
}

export function ErrorState({ title, error, onRetry }: Props): ReactNode {
  return (
    <EmptyState
      icon={error instanceof OfflineError ? CloudOff : CircleAlert}
      title={title}
      hint={describeError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
