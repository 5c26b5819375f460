import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Notice } from './Notice';

/** Why a form was not accepted. It shows nothing while there is no problem. */
export function ProblemNotice({ problem }: { problem?: string }): ReactNode {
  return problem ? (
    <Notice tone="red" icon={CircleAlert} message={problem} />
  ) : null;
}
