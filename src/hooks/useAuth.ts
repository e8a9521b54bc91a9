import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useStore } from 'zustand';

import { selectUiLanguage } from '@/i18n';
import type { SignInOutcome } from '@/services/account/auth';
import type { IdentityProviderName } from '@/types/adapters/account';

import { useGoBack } from './useGoBack';
import { useServices } from './useServices';
import { useUser } from './useUser';

export type SignInMethod = IdentityProviderName | 'guest';

const PROVIDER_NAMES: IdentityProviderName[] = ['apple', 'google'];

export function useProviderNames(): IdentityProviderName[] {
  const { identityProviders } = useServices().adapters;
  return PROVIDER_NAMES.filter((name) => identityProviders[name]);
}

export function useIsSessionExpired(): boolean {
  return useStore(useServices().session.store, (state) => state.isExpired);
}

export function useSignIn(): UseMutationResult<SignInOutcome, Error, SignInMethod> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: (method) => (method === 'guest' ? auth.signInAsGuest() : auth.signInWithProvider(method)),
  });
}

/** Takes the address as typed and resolves to the normalized one. */
export function useSendSignInLink(): UseMutationResult<string, Error, string> {
  const { adapters, auth, settings } = useServices();
  return useMutation({
    mutationFn: (email) =>
      auth.sendSignInLink(email, selectUiLanguage(settings.store.getState().uiLang, adapters.getPreferredLanguages())),
  });
}

export function useLinkRecipient(): UseQueryResult<string | null> {
  const { auth } = useServices();
  return useQuery({ queryKey: ['linkRecipient'], queryFn: auth.getLinkRecipient, gcTime: 0 });
}

/** A query and not a mutation, so that a single-use token is sent once however often the screen mounts. */
export function useLinkSignIn(token: string): UseQueryResult<SignInOutcome> {
  const { auth } = useServices();
  return useQuery({
    queryKey: ['linkSignIn', token],
    queryFn: () => auth.signInWithLink(token),
    staleTime: Infinity,
    refetchOnReconnect: false,
  });
}

/** A sign-in link that launched the app has no screen below it, and the Library is closed to a signed-out user. */
export function useLeaveAuthPage(): () => void {
  const router = useRouter();
  const goBack = useGoBack();
  return useUser() ? goBack : () => router.dismissTo('/sign-in');
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().auth.signOut });
}
