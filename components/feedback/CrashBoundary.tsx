import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';

import { EmptyState } from './EmptyState';

interface State {
  crashed: boolean;
}

/** Keeps a crash to the one screen that it happened in. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen header={<Header exit={useNavigation().canGoBack() ? 'back' : undefined} />}>
      <ScrollBody>
        <EmptyState
          title="This screen ran into a problem"
          message="Your batches are safe, and the other tabs still work."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
