import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { readCoordinates } from '../../../domain/geo/coordinates';
import {
  MAX_PASTED_LENGTH,
  MAX_QUERY_LENGTH,
} from '../../../domain/geo/location';
import { placeIdIn } from '../../../domain/places/sharing';
import { PastedResults } from '../../components/Search/PastedResults';
import { SearchResults } from '../../components/Search/SearchResults';
import { SearchStart } from '../../components/Search/SearchStart';
import {
  OfflineBanner,
  Screen,
  ScrollBody,
  SearchBox,
  TopBar,
} from '../../components/ui';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import { useWakeSearch } from '../../hooks/search/useWakeSearch';
import type { ScreenProps } from '../../routes';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const account = useOptionalAccount();
  const { remember } = useRecentSearches();
  const box = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const coordinates = readCoordinates(text);
  const isEmpty = text.trim() === '';
  useWakeSearch();

  function startOver(): void {
    setText('');
    box.current?.focus();
  }

  return (
    <Screen>
      <TopBar title="Search" exit="back">
        <SearchBox
          ref={box}
          autoFocus
          placeholder={
            account ? 'Places, towns, your sessions' : 'Places, towns and peaks'
          }
          maxLength={MAX_PASTED_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => remember(text)}
        />
      </TopBar>
      <OfflineBanner meaning="Searching what’s on this phone." />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollBody keyboardDismissMode="on-drag">
          {isEmpty && <SearchStart onPick={setText} />}
          {coordinates && (
            <PastedResults
              coordinates={coordinates}
              placeId={placeIdIn(text)}
              onOpenResult={() => remember(text)}
            />
          )}
          {!isEmpty && !coordinates && (
            <SearchResults
              text={text.slice(0, MAX_QUERY_LENGTH)}
              isFromMap={route.params?.near !== undefined}
              onOpenResult={() => remember(text)}
              onStartOver={startOver}
            />
          )}
        </ScrollBody>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
