import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactNode } from 'react';
import { formatDate } from '../../../domain/calendar/formatSpan';
import { bestsOf, isOuting } from '../../../domain/logbook/bests';
import { sessionDay } from '../../../domain/logbook/localTime';
import {
  sessionTitle,
  type SessionType,
} from '../../../domain/logbook/session';
import { ExerciseBests } from '../../components/Bests/ExerciseBests';
import { YearTotals } from '../../components/Bests/YearTotals';
import { SESSION_ICONS } from '../../components/Logbook/sessionIcons';
import { TypeFilter } from '../../components/Logbook/TypeFilter';
import {
  EmptyState,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useReader } from '../../hooks/logbook/useReader';
import { useSessionsOfType } from '../../hooks/logbook/useSessions';
import type { ScreenProps } from '../../routes';
import { asContender } from '../../stores/sessions';

export function Bests({ navigation }: ScreenProps<'Bests'>): ReactNode {
  const account = useAccount();
  const reader = useReader();
  const [type, setType] = useState<SessionType>();
  const sessions = useSessionsOfType(type);
  // A ride would outdo every day on foot, so it competes only under Training.
  const bests = useMemo(
    () =>
      bestsOf(
        (type ? sessions : sessions.filter(isOuting)).map(session =>
          asContender(account, session),
        ),
        reader,
      ),
    [account, sessions, type, reader],
  );

  return (
    <Screen>
      <TopBar title="Totals and bests" exit="back" />
      <ScrollBody>
        <TypeFilter value={type} onChange={setType} />
        {sessions.length === 0 ? (
          <EmptyState
            icon={Trophy}
            title="Nothing to add up yet"
            hint="Your totals, your biggest days and your best sets will gather here."
            action={{
              label: 'Log a session',
              onPress: () => navigation.navigate('SessionForm'),
            }}
          />
        ) : (
          <YearTotals sessions={sessions} />
        )}
        {bests.length > 0 && (
          <RowGroup title="Best days">
            {bests.map(({ name, reading, session }) => (
              <Row
                key={name}
                icon={SESSION_ICONS[session.type]}
                title={`${name} · ${reading}`}
                detail={`${sessionTitle(session)} · ${formatDate(sessionDay(session), reader.today)}`}
                onPress={() =>
                  navigation.navigate('SessionDetail', {
                    sessionId: session.id,
                  })
                }
              />
            ))}
          </RowGroup>
        )}
        <ExerciseBests sessions={sessions} />
      </ScrollBody>
    </Screen>
  );
}
