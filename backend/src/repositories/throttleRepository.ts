import type { Queryable } from '../database/database';

interface ThrottleWindow {
  hitCount: number;
  remainingS: number;
}

export async function incrementThrottle(database: Queryable, key: string, windowS: number): Promise<ThrottleWindow> {
  const { rows } = await database.query<ThrottleWindow>(
    `INSERT INTO throttles (key, hit_count, expires_at) VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       hit_count = CASE WHEN throttles.expires_at > now() THEN throttles.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN throttles.expires_at > now() THEN throttles.expires_at ELSE excluded.expires_at END
     RETURNING hit_count AS "hitCount", ceil(extract(epoch FROM expires_at - now()))::integer AS "remainingS"`,
    [key, windowS],
  );
  return rows[0];
}

export async function decrementThrottle(database: Queryable, key: string): Promise<void> {
  // A window without a hit ends, so that the next hit starts a full one.
  await database.query(
    `UPDATE throttles SET hit_count = hit_count - 1, expires_at = CASE WHEN hit_count > 1 THEN expires_at ELSE now() END
     WHERE key = $1`,
    [key],
  );
}

export async function deleteThrottle(database: Queryable, key: string): Promise<void> {
  await database.query('DELETE FROM throttles WHERE key = $1', [key]);
}
