import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  /** Buttons, shown under the words. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon: Icon,
  title,
  message,
  children,
}: Props): ReactNode {
  const { wash, fill, text } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: wash, borderColor: fill }]}>
      <View accessible aria-live="polite" style={styles.row}>
        <Icon size={20} color={text} />
        <View style={styles.words}>
          {title ? (
            <Text variant="title" style={{ color: text }}>
              {title}
            </Text>
          ) : null}
          <Text variant="meta" style={{ color: text }}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
});
