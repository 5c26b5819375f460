import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollView as NativeScrollView,
} from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Enough for the hint or the error under a field. */
const ROOM_UNDER_FIELD = 32;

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
  const scroller = useRef<NativeScrollView>(null);
  const content = useRef<View>(null);
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const { bottom } = useSafeAreaInsets();

  useEffect(() => sheet.current?.show(), []);

  /** A tall sheet gets shorter when the keyboard opens, which can hide the field. */
  function showFocusedField({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    if (keyboardHeight > 0 && content.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + ROOM_UNDER_FIELD - layout.height;
          scroller.current?.scrollTo({ y: Math.max(0, y) });
        },
      );
    }
  }

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled={isDraggable}
      animated={!isMotionReduced}
      // Its handler hears only the app's window. On Android a sheet has its own.
      keyboardHandlerEnabled={false}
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
        ref={scroller}
        onLayout={showFocusedField}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
      <View
        testID="room-for-keyboard"
        style={{ height: Math.max(0, keyboardHeight - bottom) }}
      />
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
