import type { IncomingMessage } from 'node:http';
import type { User } from '@gabarit/core/schemas/user';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import proxyAddress from 'proxy-addr';
import type { Dependencies } from '../dependencies';
import { findUserByToken } from '../repositories/sessionRepository';
import { ApiError } from './ApiError';

const WINDOW_MS = 60_000;
const MAX_KNOWN_TOKEN_COUNT = 100_000;

/**
 * Limits requests on this instance before they reach the database. A request counts against its account, because a
 * mobile carrier puts many phones behind one address. Only one without a valid token counts against its address.
 */
export class RequestLimiter {
  private readonly counters = new MemoryStore();
  /** Only selects the counter: the database is still asked about every token. */
  private readonly userIdsByToken = new LRUCache<string, string>({ max: MAX_KNOWN_TOKEN_COUNT });

  constructor(private readonly dependencies: Dependencies) {
    this.counters.init({ windowMs: WINDOW_MS } as Options);
  }

  /** Throws RATE_LIMITED past the limit. */
  countAnonymousRequest(request: IncomingMessage): Promise<void> {
    return this.countRequest(this.getAddressKey(request));
  }

  /** Counts the request, then resolves to the user of `token`, or null. Throws RATE_LIMITED past the limit. */
  async authenticateRequest(request: IncomingMessage, token: string): Promise<User | null> {
    const key = this.userIdsByToken.get(token) ?? this.getAddressKey(request);
    await this.countRequest(key);
    const user = await findUserByToken(this.dependencies.database, token).catch(async (error: unknown) => {
      // Otherwise the phones of one address would be refused for a minute after an outage.
      await this.counters.decrement(key);
      throw error;
    });
    if (!user) {
      this.userIdsByToken.delete(token);
    } else if (key !== user.id) {
      this.userIdsByToken.set(token, user.id);
      await this.counters.decrement(key);
      await this.countRequest(user.id);
    }
    return user;
  }

  /** An IPv6 client counts as its whole subnet. */
  private getAddressKey(request: IncomingMessage): string {
    const isTrusted = (_address: string, hopIndex: number): boolean => hopIndex < this.dependencies.trustedProxyCount;
    return ipKeyGenerator(proxyAddress(request, isTrusted) ?? '');
  }

  private async countRequest(key: string): Promise<void> {
    const { rateLimitPerMinute } = this.dependencies;
    const { totalHits, resetTime } = await this.counters.increment(key);
    if (totalHits <= rateLimitPerMinute) return;
    // A refusal does not count, so that a burst of new valid tokens frees its address as soon as they are looked up.
    await this.counters.decrement(key);
    const retryAfterS = Math.ceil((Number(resetTime) - Date.now()) / 1_000);
    throw new ApiError('RATE_LIMITED', `More than ${rateLimitPerMinute} requests in one minute`, { retryAfterS });
  }
}
