import type { ReactElement } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface ErrorPageProps {
  cause: 'database' | 'newerDatabase' | 'render';
  onRetry(): void;
}

export function ErrorPage({ cause, onRetry }: ErrorPageProps): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <EmptyState
        iconName="alert-circle-outline"
        title={t(cause === 'render' ? 'errors.renderTitle' : 'errors.databaseTitle')}
        message={t(`errors.${cause}Message`)}
      >
        <ActionButton label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
