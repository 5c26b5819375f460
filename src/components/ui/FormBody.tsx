import { useState, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { bodyLayout, Footer } from './Screen';

interface Props {
  children: ReactNode;
  /** The submit bar. */
  footer: ReactNode;
}

/** Fields that scroll. The focused one and the footer stay above the keyboard. */
export function FormBody({ children, footer }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyLayout}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
