import { Icon } from '@gabarit/mobile/src/components/ui/Icon';
import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../previewHandle';

const CLOCK_INTERVAL_MS = 5_000;

function Clock(): ReactElement {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return <time>{format(timeMs, 'HH:mm')}</time>;
}

export function StatusBar({ preview }: PreviewProps): ReactElement {
  const isOnline = useStore(preview.simulator, (state) => state.isOnline);
  return (
    <div className="status-bar">
      <Clock />
      <Icon name={isOnline ? 'cellular' : 'airplane'} size={15} color="white" />
      <Icon name="battery-full" size={20} color="white" />
    </div>
  );
}

export function LockScreen({ preview: { simulator, platform } }: PreviewProps): ReactElement | null {
  const isForeground = useStore(simulator, (state) => state.isForeground);
  const { shown } = useStore(platform.notifications.tray);
  if (isForeground) return null;
  return (
    <div className="lock-screen">
      <Clock />
      {shown.map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong>
          {body}
        </p>
      ))}
      <button onClick={() => simulator.setState({ isForeground: true })}>Unlock</button>
    </div>
  );
}
