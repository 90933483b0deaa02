import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import { awaitRequest } from '../api/request';
import { AppError, ClientReason } from '../lib/errors';

// The library sets no timeout, and rejects with fetch's own error unless Google refuses the code.
function exchangeCode(parameters) {
  return awaitRequest(
    exchangeCodeAsync(parameters, discovery).catch((error) => {
      if (error instanceof TokenError) throw error;
      throw new AppError(ClientReason.NETWORK_FAILED, error.message);
    }),
  );
}

/** Google's authorization code flow with PKCE, for an installed app. */
export function createGoogleSignIn({ iosClientId, androidClientId }) {
  const clientId = Platform.select({ ios: iosClientId, android: androidClientId });
  const redirectUri = `${applicationId}:/oauthredirect`;

  /** Resolves to a Google ID token, or to null when the player cancels. */
  async function requestIdToken() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile', 'email'],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(discovery);

    // Google reports the consent page's cancel button as access_denied.
    if (result.type === 'error' && result.error.code !== 'access_denied') {
      throw result.error;
    }
    if (result.type !== 'success') {
      return null;
    }

    const { idToken } = await exchangeCode({
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    });
    if (!idToken) {
      throw new Error("Google's token response has no id_token.");
    }
    return idToken;
  }

  return { requestIdToken };
}
