import { z } from 'zod';
import { createPersistedStore, type ReadonlyStore } from '../../stores/persistedStore';
import { scheduleRefresh } from '../account/scheduleRefresh';
import type { AccountContext } from '../accountContext';
import { createSerialExecutor } from '../storage/serialExecutor';

const FORMAT = { name: 'blockList', version: 1, schema: z.object({ userIds: z.array(z.string()) }) };

/** The blocked authors. The phone keeps them because reports stored before a block still hold their text. */
export interface BlockList extends ReadonlyStore<{ userIds: string[] }> {
  setBlocked(userId: string, isBlocked: boolean): Promise<void>;
}

export async function loadBlockList(context: AccountContext): Promise<BlockList> {
  const { api, storage } = context;
  const { loadState, saveState, ...store } = createPersistedStore(storage.keyValues, FORMAT, { userIds: [] });
  await loadState();
  // One request at a time, so that a slow refresh cannot undo a block.
  const runSerially = createSerialExecutor();

  async function refreshList(): Promise<void> {
    const { users } = await api.get<{ users: { id: string }[] }>('/blocks');
    await saveState({ userIds: users.map(({ id }) => id) });
  }

  async function setBlocked(userId: string, isBlocked: boolean): Promise<void> {
    await (isBlocked ? api.put(`/blocks/${userId}`) : api.delete(`/blocks/${userId}`));
    const otherIds = store.getState().userIds.filter((id) => id !== userId);
    await saveState({ userIds: isBlocked ? [...otherIds, userId] : otherIds });
  }

  scheduleRefresh(context, () => runSerially(refreshList));
  return { ...store, setBlocked: (userId, isBlocked) => runSerially(() => setBlocked(userId, isBlocked)) };
}
