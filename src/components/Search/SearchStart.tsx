import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import { Button, EmptyState, Row, RowGroup } from '../ui';

/** What shows before anything is typed. */
export function SearchStart({
  onPick,
}: {
  onPick: (text: string) => void;
}): ReactNode {
  const { texts, clear } = useRecentSearches();

  if (texts.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Where to?"
        hint="Try a peak, a town, words such as “bivouac water”, or paste coordinates."
      />
    );
  }
  return (
    <RowGroup title="Recent searches">
      {texts.map(text => (
        <Row
          key={text}
          icon={Clock}
          title={text}
          onPress={() => onPick(text)}
        />
      ))}
      <Button label="Clear recent searches" variant="quiet" onPress={clear} />
    </RowGroup>
  );
}
