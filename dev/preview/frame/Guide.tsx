import { LogoMark } from '@gabarit/mobile/src/components/account/LogoMark';
import type { ReactElement } from 'react';
import type { PreviewProps } from '../previewHandle';
import { LoginControls } from './LoginControls';
import { RequestButton } from './RequestButton';
import { addSampleRoutes } from './sampleRoutes';

export function Guide({ preview }: PreviewProps): ReactElement {
  async function requestSampleRoutes(): Promise<string> {
    const { account } = preview.services.appState.getState();
    if (!account) return 'Sign in first.';
    await addSampleRoutes(account);
    return 'They are in My routes, under Saved.';
  }

  return (
    <>
      <header>
        <LogoMark size={48} />
        <div>
          <h1>Gabarit</h1>
          The phone app, on a fictitious region
        </div>
      </header>
      <LoginControls preview={preview} />
      <section>
        <h2>What to try</h2>
        <ol>
          <li>
            Choose <b>New route</b>. Hold the mouse button on the map to place a start, an end, then vias. Drag the
            markers and the rows’ handles. The wheel scrolls.
          </li>
          <li>
            Under <b>Convoy</b>, enter 22 × 3.5 × 4.5 m, 60 t and 6 axles. Then read <b>Conflicts</b>.
          </li>
          <li>
            Choose <b>Navigate</b>, then lock the screen: the voice alerts continue.
          </li>
          <li>
            Turn the network off, send a <b>Report</b>, and turn it on again.
          </li>
          <li>
            <b>Share</b> a route, then import its code as the escort.
          </li>
        </ol>
        <RequestButton label="Add two sample routes" sendRequest={requestSampleRoutes} />
      </section>
    </>
  );
}
