import { startTransition, useActionState, type ReactElement } from 'react';

interface RequestButtonProps {
  label: string;
  /** Resolves to a message for the user, if there is one. */
  sendRequest(): Promise<string | void>;
}

export function RequestButton({ label, sendRequest }: RequestButtonProps): ReactElement {
  const [message, runRequest, isPending] = useActionState(
    () => sendRequest().catch((error: Error) => error.message),
    undefined,
  );
  return (
    <>
      <button disabled={isPending} onClick={() => startTransition(runRequest)}>
        {label}
      </button>
      {message ? <p role="status">{message}</p> : null}
    </>
  );
}
