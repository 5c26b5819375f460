import { StackActions, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { formatTotal } from '../../../domain/logbook/totals';
import { usePickActivityFiles } from '../../hooks/logbook/usePickActivityFiles';
import { useUnits } from '../../hooks/profile/useUnits';
import type { Routes } from '../../routes';
import type { Skipped } from '../../stores/imports/importFiles';
import { EmptyState } from '../ui';

/** Why the one file that was picked gives no session, and what to do instead. */
export function SkippedFile({ name, problem, route }: Skipped): ReactNode {
  const { dispatch } = useNavigation();
  const units = useUnits();
  const pickFiles = usePickActivityFiles();

  if (!route) {
    return (
      <EmptyState
        icon={FileX}
        title={name}
        hint={problem}
        action={{ label: 'Pick another file', onPress: pickFiles }}
      />
    );
  }

  const { title = name, distanceKm, elevationGainM } = route;
  const ascent = elevationGainM
    ? `, ${formatTotal(elevationGainM, 'elevationM', units)} up`
    : '';
  const objective: Routes['Objective'] = {
    suggested: { distanceKm, ascentM: elevationGainM },
  };
  return (
    <EmptyState
      icon={RouteIcon}
      title={`${title}\n${formatTotal(distanceKm, 'distanceKm', units)}${ascent}`}
      hint={problem}
      action={{
        label: 'Use it for my objective',
        onPress: () => dispatch(StackActions.replace('Objective', objective)),
      }}
    />
  );
}
