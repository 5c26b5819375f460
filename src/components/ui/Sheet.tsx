import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Off where the content has a vertical gesture of its own. */
  isDraggable?: boolean;
}

/** Slides up when it is rendered. Stop rendering it in `onClose`. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isDraggable = true,
}: Props): ReactNode {
  const sheet = useRef<ActionSheetRef>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => sheet.current?.show(), []);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled={isDraggable}
      animated={!isMotionReduced}
      onClose={onClose}
      overlayColor={colors.navy}
      defaultOverlayOpacity={0.45}
      // It has no label. Screen readers get the Close button.
      backdropProps={{ accessible: false, importantForAccessibility: 'no' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="header" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    width: 40,
    height: 5,
    marginTop: space.sm,
    backgroundColor: colors.mist,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
