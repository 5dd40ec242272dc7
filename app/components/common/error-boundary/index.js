import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';

function ScreenError({ onBack, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={onBack}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.screenTitle')}
        body={t('errors.screenBody')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}

/** Confines a render error to its screen. Recording runs in listeners and continues. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ScreenError onBack={this.props.onBack} onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
