import type { Session } from '@gabarit/core/schemas/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import type { PreviewProps } from '../previewHandle';
import { RequestButton } from './RequestButton';

export function LoginControls({ preview: { platform, services } }: PreviewProps): ReactElement {
  const [signInCode, setSignInCode] = useState<string>();

  useEffect(() => {
    const interceptors = platform.httpClient.interceptors.response;
    const interceptorId = interceptors.use((response) => {
      if (response.config.url === '/auth/code') setSignInCode(response.data.code);
      return response;
    });
    return () => interceptors.eject(interceptorId);
  }, [platform]);

  async function signIn(email: string): Promise<void> {
    await services.startSession(
      await services.publicApi.post<Session>('/auth/login', { email, password: TEST_PASSWORD }),
    );
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {TEST_LOGINS.map(({ email }) => (
        <RequestButton key={email} label={email.split('@')[0]} sendRequest={() => signIn(email)} />
      ))}
      <p>
        Or type any address in the app.{' '}
        {signInCode ? (
          <>
            Its one-time code is <output>{signInCode}</output>
          </>
        ) : (
          'Its one-time code appears here.'
        )}
      </p>
    </section>
  );
}
