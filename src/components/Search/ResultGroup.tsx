import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errors';
import type { Action } from '../../hooks/app/useAction';
import type { Reach } from '../../hooks/search/usePlaceSearch';
import { space } from '../../theme';
import { RowsSkeleton } from '../skeletons/RowsSkeleton';
import { Button, Row, RowGroup, Text } from '../ui';
import { LookFurther } from './LookFurther';

const SHOWN_AT_FIRST = 4;
const MORE_AT_A_TIME = 20;

interface Props<Result> {
  title: string;
  found: readonly Result[];
  renderRow: (result: Result, rank: number) => ReactElement;
  isLoading?: boolean;
  error?: Error | null;
  retry?: Action;
  reach?: Reach;
}

/** One kind of result. It loads and fails by itself, and is absent when empty. */
export function ResultGroup<Result>({
  title,
  found,
  renderRow,
  isLoading,
  error,
  retry,
  reach,
}: Props<Result>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hasRows = found.length > 0 || error || (reach && !isLoading);
  if (!hasRows && !isLoading) {
    return null;
  }

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text role="heading" variant="overline" color="meta">
        {title}
      </Text>
      {hasRows ? (
        <RowGroup>
          {found.slice(0, shown).map(renderRow)}
          {found.length > shown && (
            <Button
              label={`More ${title.toLowerCase()}`}
              variant="quiet"
              icon={ChevronDown}
              onPress={() => setShown(shown + MORE_AT_A_TIME)}
            />
          )}
          {reach && found.length <= shown && (
            <LookFurther
              reach={reach}
              isLooking={Boolean(isLoading)}
              onPress={() => {
                setShown(found.length + MORE_AT_A_TIME);
                reach.extend();
              }}
            />
          )}
          {error && retry && (
            <Row
              title={`Couldn’t search ${title.toLowerCase()}`}
              detail={describeError(error)}
              trailing={
                <Button label="Retry" variant="outline" onPress={retry} />
              }
            />
          )}
        </RowGroup>
      ) : (
        <RowsSkeleton rows={2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
