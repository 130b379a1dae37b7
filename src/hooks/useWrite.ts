import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { AppThunk } from '../store/state';
import { useAppDispatch } from './useAppStore';
import { useTranslator } from './useTranslator';

/** Returns a function that logs a failed write and tells the user. */
export function useWriteErrorHandler(): (error: unknown) => void {
  const { logError } = useServices();
  const showToast = useShowToast();
  const { t } = useTranslator();
  return useCallback(
    (error) => {
      logError('Database write failed', error);
      showToast(t('errors.save'));
    },
    [logError, showToast, t],
  );
}

/** Returns a function that dispatches a write, reports its failure, and returns whether it committed. */
export function useWrite(): (thunk: AppThunk) => boolean {
  const dispatch = useAppDispatch();
  const handleWriteError = useWriteErrorHandler();
  return useCallback(
    (thunk) => {
      try {
        dispatch(thunk);
        return true;
      } catch (error) {
        handleWriteError(error);
        return false;
      }
    },
    [dispatch, handleWriteError],
  );
}
