import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeNotice } from '../../components/Auth/WelcomeNotice';
import {
  RIDGE_ASPECT_RATIO,
  RidgeScene,
} from '../../components/Brand/RidgeScene';
import { Wordmark } from '../../components/Brand/Wordmark';
import { Button, LightStatusBar, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../routes';
import { colors, space } from '../../theme';

export function Welcome({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Screen style={styles.screen}>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.scene}>
        <RidgeScene />
        <View style={[styles.words, { paddingTop: top + space.xl }]}>
          <Wordmark />
          <Text
            role="heading"
            variant="display"
            color="white"
            style={styles.headline}
          >
            Train for the{'\n'}places you love.
          </Text>
          <Text variant="lead" color="onNavy">
            A plan built on your own level, and a map of spots shared by people
            who go there.
          </Text>
        </View>
        <View style={styles.roomForRidge} />
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: bottom + space.xs }]}>
        <WelcomeNotice />
        <Button
          variant="accent"
          label="Try a discovery session"
          onPress={() => navigation.navigate('DiscoverySession')}
        />
        <Button
          variant="onNavy"
          label="Sign in / Create account"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="quietOnNavy"
          icon={MapIcon}
          label="Explore the map"
          onPress={() => navigation.navigate('VisitorMap')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.navy },
  scene: { flexGrow: 1, overflow: 'hidden' },
  words: { gap: space.md, paddingHorizontal: space.lg },
  headline: { marginTop: space.lg },
  roomForRidge: { width: '100%', aspectRatio: RIDGE_ASPECT_RATIO },
  actions: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
});
