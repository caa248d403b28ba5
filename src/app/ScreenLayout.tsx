import { useIsFocused, useRoute } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ConflictDialog } from '../features/account/components/ConflictDialog';
import { Toast } from '../shared/components/Toast';
import { navigationRef } from '../shared/navigation/navigationRef';
import { FailureScreen } from './FailureScreen';

interface ScreenLayoutProps {
  children: ReactNode;
}

/** Contains a render error to one screen, so that guidance and saved trips stay available. */
class ScreenErrorBoundary extends Component<ScreenLayoutProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
    return (
      <FailureScreen
        onRetry={() => this.setState({ hasFailed: false })}
        onBack={canGoBack ? (): void => navigationRef.goBack() : undefined}
      />
    );
  }
}

/** Wraps every screen. The toast and dialog are inside it, since iOS presents modal screens above the root view. */
export function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  // Guidance shows the toast in its turn card, where it covers neither the HUD nor the map credit.
  const hasOwnToast = useRoute().name === 'Navigation';
  return (
    <ScreenErrorBoundary>
      {children}
      {isFocused && !hasOwnToast && <Toast />}
      {isFocused && <ConflictDialog />}
    </ScreenErrorBoundary>
  );
}
