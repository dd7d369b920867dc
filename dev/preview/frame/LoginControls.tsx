import type { Session } from '@gabarit/core/schemas/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import type { PreviewHandle } from '../previewHandle';

export function LoginControls({ preview: { platform, services } }: { preview: PreviewHandle }): ReactElement {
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
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ email }) => (
        <button key={email} onClick={() => signIn(email)}>
          {email.split('@')[0]}
        </button>
      ))}
      <p>
        {signInCode ? (
          <>
            One-time code: <strong>{signInCode}</strong>
          </>
        ) : (
          'Or type any address in the app: its one-time code appears here.'
        )}
      </p>
    </section>
  );
}
