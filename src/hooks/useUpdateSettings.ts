import { useMutation } from '@tanstack/react-query';

import { toFailure } from '@/lib/appError';
import type { Settings } from '@/services/core/settings';

import { useFailureText } from './useFailureText';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const showSnackbar = useShowSnackbar();
  const getFailureText = useFailureText();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => settings.update(changes),
    onError: (error) => showSnackbar({ text: getFailureText(toFailure(error)).title }),
  }).mutate;
}
