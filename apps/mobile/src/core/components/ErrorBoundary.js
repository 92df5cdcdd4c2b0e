import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation('ui');
  const queryClient = useQueryClient();

  // Stored data of an unexpected shape would crash the screen again before it is fetched anew.
  function retryWithoutCache() {
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    onRetry();
  }

  return (
    <Screen scroll>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: retryWithoutCache }}
      />
    </Screen>
  );
}

/**
 * Catches a render error in `children` and shows `renderFallback(retry)`, by default a full screen
 * with a retry button. React reports the error itself.
 * @augments {Component<{children: import('react').ReactNode,
 *   renderFallback?: (retry: () => void) => import('react').ReactNode}>}
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  /** Renders `children` again. */
  clearError = () => this.setState({ hasError: false });

  render() {
    const { children, renderFallback } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return renderFallback ? (
      renderFallback(this.clearError)
    ) : (
      <CrashScreen onRetry={this.clearError} />
    );
  }
}
