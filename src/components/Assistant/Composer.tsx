import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import {
  MAX_QUESTION_LENGTH,
  QUESTION_TOO_LONG,
} from '../../../domain/assistant/requests';
import { formatNumber } from '../../../domain/units/format';
import { space, TOUCH_TARGET } from '../../theme';
import { IconButton, InputBox, Text } from '../ui';

interface Props {
  draft: StoreApi<string>;
  canSend: boolean;
  onSend: (text: string) => void;
}

export function Composer({ draft, canSend, onSend }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const typed = useStore(draft);
  const text = typed.trim();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;

  return (
    <>
      <Text
        aria-live="polite"
        variant="caption"
        color={isTooLong ? 'danger' : 'meta'}
        align="center"
      >
        {isTooLong
          ? `${QUESTION_TOO_LONG} This has ${formatNumber(text.length)}.`
          : 'Sees your profile, tests, cycle and last 10 sessions.'}
      </Text>
      <View style={styles.row}>
        <View style={styles.field}>
          <InputBox
            multiline
            aria-label="Message"
            placeholder="Message"
            value={typed}
            onChangeText={changed => draft.setState(changed)}
            hasError={isTooLong}
            style={[
              styles.input,
              !typed && { height: TOUCH_TARGET * fontScale },
            ]}
          />
        </View>
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label="Send"
          isDisabled={!canSend || !text || isTooLong}
          onPress={() => onSend(text)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: TOUCH_TARGET, maxHeight: 120 },
});
