import { Component, type ReactNode } from 'react';
import { ApiError, OfflineError } from '@/common/api/client';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error?: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation(commonStrings);
  const action = onRetry && { label: t('tryAgain'), onPress: onRetry };
  if (error instanceof OfflineError) return <NotSavedState onRetry={onRetry} />;
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        testID="not-found"
        icon="search-outline"
        title={t('error.missingTitle')}
        message={t('error.missing')}
      />
    );
  }
  return (
    <EmptyState
      testID="error-state"
      icon="alert-circle-outline"
      tone="red"
      title={t('error.title')}
      message={errorMessage(error)}
      action={action}
    />
  );
}

export function NotSavedState({ onRetry }: { onRetry?: () => unknown }) {
  const { t } = useTranslation(commonStrings);
  const action = onRetry && { label: t('tryAgain'), onPress: onRetry };
  return (
    <EmptyState
      testID="not-saved"
      icon="cloud-offline-outline"
      tone="amber"
      title={t('error.notSavedTitle')}
      message={t('error.notSaved')}
      action={action}
    />
  );
}

type ErrorBoundaryProps = { children: ReactNode; fallback?: (retry: () => void) => ReactNode };

/** Catches a rendering error, so that the rest of the screen still works. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  private readonly retry = () => this.setState({ failed: false });

  override render() {
    const { children, fallback } = this.props;
    if (!this.state.failed) return children;
    return fallback ? fallback(this.retry) : <ErrorState onRetry={this.retry} />;
  }
}
