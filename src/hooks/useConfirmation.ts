import { useServices } from '../contexts/ServicesContext';
import { useTranslator } from './useTranslator';

export function useConfirmDelete(): (title: string, message: string) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslator();
  return (title, message) =>
    dialogs.confirmDestructiveAction({
      title,
      message,
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
    });
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslator();
  return () =>
    dialogs.confirmDestructiveAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
}
