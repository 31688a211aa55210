import { useCallback } from 'react';
import type { ToastAction } from '../components/overlays/Toast';
import { useAppEnvironment } from './useServices';

export function useToast(): (message: string, action?: ToastAction) => void {
  const { feedback } = useAppEnvironment();
  return useCallback(
    (message, action) => feedback.setState({ toast: { message, action } }),
    [feedback],
  );
}
