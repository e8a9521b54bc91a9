import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { GoogleOneTapSignIn, isCancelledResponse, isSuccessResponse } from 'react-native-nitro-google-signin';

import { AppError } from '@/lib/appError';
import type { IdentityProvider } from '@/types/adapters/account';

import { AppleSignInButton } from './AppleSignInButton';

/** Both providers copy the value that they receive into the token's `nonce` claim. */
function hashNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
}

export function createAppleProvider(): IdentityProvider {
  return {
    SignInButton: AppleSignInButton,
    async requestCredential(nonce) {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce: await hashNonce(nonce),
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      }).catch((error: { code?: string }) => {
        throw error.code === 'ERR_REQUEST_CANCELED' ? new AppError('cancelled', 'Apple sign-in was cancelled.') : error;
      });
      if (!identityToken) throw new AppError('identity_token_invalid', 'Apple returned no identityToken.');
      return { identityToken, authorizationCode: authorizationCode ?? undefined };
    },
  };
}

export function createGoogleProvider(clientIds: { webClientId: string; iosClientId?: string }): IdentityProvider {
  return {
    async requestCredential(nonce) {
      GoogleOneTapSignIn.configure({ ...clientIds, nonce: await hashNonce(nonce) });
      await GoogleOneTapSignIn.checkPlayServices();
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) throw new AppError('cancelled', 'Google sign-in was cancelled.');
      if (!isSuccessResponse(response))
        throw new AppError('identity_token_invalid', `Google returned ${response.type}.`);
      // The app needs the ID token once, so the library keeps no profile or token on the device.
      await GoogleOneTapSignIn.signOut();
      return { identityToken: response.data.idToken };
    },
  };
}
