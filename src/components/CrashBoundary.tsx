import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Footer, Screen } from './ui';

interface Props {
  children: ReactNode;
  /** Absent where there is no screen to go back to. */
  onGoBack?: () => void;
}

interface State {
  hasCrashed: boolean;
}

/** Keeps a crash within one screen. React offers this only to classes. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    const { children, onGoBack } = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title="This screen ran into a problem"
          hint="Everything that you saved is still on your phone."
          action={{
            label: 'Retry',
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
        {onGoBack && (
          <Footer>
            <Button variant="outline" label="Go back" onPress={onGoBack} />
          </Footer>
        )}
      </Screen>
    );
  }
}
