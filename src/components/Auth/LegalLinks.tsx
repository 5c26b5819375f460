import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useServices } from '../../hooks/app/useServices';
import { PAGE_NAMES, PAGE_TITLES } from '../../services/pages';
import { TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';

/** What a new member agrees to, and where they can turn later. */
export function LegalLinks(): ReactNode {
  const { openPage } = useServices();
  const feedback = useFeedback();

  return (
    <View>
      <Text variant="meta" color="meta" align="center">
        By creating an account, you agree to the terms of use and the privacy
        policy.
      </Text>
      <View style={styles.links}>
        {PAGE_NAMES.map(page => (
          <Tappable
            key={page}
            role="link"
            onPress={() => openPage(page).catch(feedback.failed)}
            style={styles.link}
          >
            <Text
              variant="control"
              color="navy"
              align="center"
              style={styles.label}
            >
              {PAGE_TITLES[page]}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { width: '50%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
