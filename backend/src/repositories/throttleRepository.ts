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
