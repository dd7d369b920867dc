import { runTransaction } from '../../src/database/database';
import { enforceThrottle } from '../../src/services/throttleService';

export function exhaustThrottle({ database }, rule, { user }) {
  return runTransaction(database, async (transaction) => {
    for (let count = 0; count < rule.limit; count++) {
      await enforceThrottle(transaction, { ...rule, limit: Infinity }, user.id);
    }
  });
}
