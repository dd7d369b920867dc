import { MAX_PASSAGE_BATCH_SIZE, type Passage, type PassageBatch } from '@gabarit/core/schemas/passage';
import type { AccountContext } from '../accountContext';

const OPERATION_KIND = 'logPassages';

type PassagePayload = PassageBatch & { routeName: string };

export function registerPassageUpload({ pendingOps, api, queryClient, i18n }: AccountContext): void {
  pendingOps.registerHandler<PassagePayload>(OPERATION_KIND, {
    async sendPayload({ passages }) {
      await api.post('/passages', { passages });
      void queryClient.invalidateQueries({ queryKey: ['structures'] });
    },
    describePayload: ({ passages, routeName }) => ({
      title: i18n.t('guidance.end.passages', { count: passages.length }),
      subtitle: routeName,
    }),
  });
}

/** Queueing the same passages again replaces their operations. */
export async function enqueuePassages(
  { pendingOps }: AccountContext,
  routeName: string,
  passages: Passage[],
): Promise<void> {
  for (let index = 0; index < passages.length; index += MAX_PASSAGE_BATCH_SIZE) {
    const payload: PassagePayload = { routeName, passages: passages.slice(index, index + MAX_PASSAGE_BATCH_SIZE) };
    await pendingOps.enqueueOperation({ id: `passages:${passages[index].id}`, kind: OPERATION_KIND, payload });
  }
}
