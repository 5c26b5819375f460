import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { colors, floating, space } from '../../theme';
import { RidgeScene } from '../Brand/RidgeScene';
import { Wordmark } from '../Brand/Wordmark';
import { Card, Screen, Text, TopBar } from '../ui';

/** Keeps the submit button, under the last field, above the keyboard too. */
const ROOM_UNDER_FIELD = 140;

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A white card that floats over the ridge. */
export function AuthCard({ title, subtitle, children }: Props): ReactNode {
  return (
    <Screen style={styles.screen}>
      <RidgeScene />
      <TopBar title="" exit="back" isOnNavy />
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.mark}>
          <Wordmark />
        </View>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" variant="hero" align="center">
              {title}
            </Text>
            <Text color="secondary" align="center">
              {subtitle}
            </Text>
          </View>
          {children}
        </Card>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.navy, overflow: 'hidden' },
  content: { gap: space.lg, padding: space.gutter, paddingBottom: 56 },
  mark: { alignItems: 'center' },
  card: { ...floating, gap: space.gutter, paddingTop: space.lg },
  heading: { gap: space.xs },
});
