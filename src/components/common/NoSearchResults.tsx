import type { ReactElement } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { EmptyState } from './EmptyState';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      iconName="search-outline"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    />
  );
}
