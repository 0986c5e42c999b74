import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { SaveFailureBanner } from '../components/ui/SaveFailureBanner';
import { Screen } from '../components/ui/Screen';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen layout="fixed">
      <EmptyState
        icon="bandage-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <SaveFailureBanner />
        <Button label={t('crash.action')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits below the store, so a rendering error loses no edit. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
