import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Session, SessionType } from '../../../domain/logbook/session';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useRecords } from '../../hooks/account/useRecords';
import { useSession, useSessionSearch } from '../../hooks/logbook/useSessions';
import type { TabRoutes } from '../../routes';
import type { Saved } from '../../stores/records';
import { space } from '../../theme';
import { ProgressCharts } from '../Charts/ProgressCharts';
import { VisitOffer } from '../Places/VisitOffer';
import { EmptyState, IconButton, SearchBox } from '../ui';
import { HistoryRow } from './HistoryRow';
import { RefusalNotices } from './RefusalNotices';
import { TypeFilter } from './TypeFilter';
import { UnsentDeletions } from './UnsentDeletions';

export function History(): ReactNode {
  const { params } = useRoute<RouteProp<TabRoutes, 'Progress'>>();
  const logged = useSession(params?.loggedId);
  const pullToSync = usePullToSync();
  const list = useRef<FlatList<Saved<Session>>>(null);
  const hasSessions = useRecords(lists => lists.sessions.length > 0);
  const hasScores = useRecords(lists => lists.assessments.length > 0);
  const [text, setText] = useState('');
  const [type, setType] = useState<SessionType>();
  const [isFiltering, setIsFiltering] = useState(false);
  const found = useSessionSearch(text);
  const shown = useMemo(
    () => (type ? found.filter(session => session.type === type) : found),
    [found, type],
  );
  // The charts make way, so that the box and its results stay above the keyboard.
  const isSearching = useKeyboardState(state => state.isVisible) || text !== '';

  function showAll(): void {
    setText('');
    setType(undefined);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function toggleFilter(): void {
    setIsFiltering(!isFiltering);
    setType(undefined);
  }

  // Saving a session arrives with new params, and no filter may hide that session.
  useEffect(showAll, [params]);

  return (
    <FlatList
      ref={list}
      {...pullToSync}
      data={shown}
      keyExtractor={session => session.id}
      renderItem={({ item, index }) => (
        <HistoryRow
          session={item}
          above={shown[index - 1]}
          below={shown[index + 1]}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          <RefusalNotices />
          <UnsentDeletions />
          {logged && <VisitOffer key={logged.id} session={logged} />}
          {(hasSessions || hasScores) && !isSearching && (
            <ProgressCharts type={type} />
          )}
          {hasSessions && (
            <View style={styles.filters}>
              <View style={styles.line}>
                <View style={styles.search}>
                  <SearchBox
                    placeholder="Search your sessions"
                    value={text}
                    onChangeText={setText}
                  />
                </View>
                <IconButton
                  icon={SlidersHorizontal}
                  label={isFiltering ? 'Remove the filter' : 'Filter by type'}
                  variant={isFiltering ? 'filled' : 'plain'}
                  onPress={toggleFilter}
                />
              </View>
              {isFiltering && <TypeFilter value={type} onChange={setType} />}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        hasSessions ? <NoMatch onShowAll={showAll} /> : <NoSessions />
      }
    />
  );
}

function NoMatch({ onShowAll }: { onShowAll: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No sessions match"
      hint="Try a place, a month or a word from your notes."
      action={{ label: 'Show all sessions', onPress: onShowAll }}
    />
  );
}

function NoSessions(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={NotebookPen}
      title="No sessions yet"
      hint="Your workouts and days out will gather here."
      action={{
        label: 'Log your first session',
        onPress: () => navigate('SessionForm'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, padding: space.gutter, paddingVertical: space.md },
  filters: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
