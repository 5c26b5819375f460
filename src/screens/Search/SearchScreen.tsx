import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MAX_QUERY_LENGTH } from '../../../domain/geo/location';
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
import type { ScreenProps } from '../../routes';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const account = useOptionalAccount();
  const { remember } = useRecentSearches();
  const box = useRef<TextInput>(null);
  const [text, setText] = useState('');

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
            account ? 'Places, towns, your sessions' : 'Places and towns'
          }
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => remember(text)}
        />
      </TopBar>
      <OfflineBanner meaning="Searching what’s on this phone." />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollBody keyboardDismissMode="on-drag">
          {text.trim() === '' ? (
            <SearchStart onPick={setText} />
          ) : (
            <SearchResults
              text={text}
              centre={route.params?.near}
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
