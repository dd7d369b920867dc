import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { PendingOp } from '../services/pendingOps/pendingOpStore';
import { useAccount } from './useServices';

/** The operations that failed or are waiting, without those in a queue that is being sent normally. */
export function useDelayedOperations(): PendingOp[] {
  const { connection, pendingOps } = useAccount();
  const canSend = useStore(connection, (state) => state.canSend);
  return useStore(
    pendingOps.store,
    useShallow(({ operations }) => {
      const isBlocked = !canSend || operations.some(({ status, attempts }) => status === 'queued' && attempts > 0);
      return operations.filter(({ status }) => isBlocked || status === 'failed');
    }),
  );
}
