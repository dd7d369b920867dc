import { z } from 'zod';
import { viewportSchema } from './geometry';
import { idSchema } from './primitives';
import { reportSchema } from './report';

export const LIVE_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const MAX_SUBSCRIBED_BOX_COUNT = 16;

export const LIVE_CLOSE_CODES = {
  /** The instance is stopping or has lost the database, so events may have been missed. */
  SERVICE_RESTART: 1012,
  INVALID_MESSAGE: 4400,
  UNAUTHENTICATED: 4401,
  DISCLAIMER_REQUIRED: 4403,
  AUTHENTICATION_TIMEOUT: 4408,
  SESSION_ENDED: 4410,
  RATE_LIMITED: 4429,
} as const;
export type LiveCloseReason = keyof typeof LIVE_CLOSE_CODES;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({
    type: z.literal('subscribe'),
    requestId: z.int().default(0),
    boxes: z.array(viewportSchema).max(MAX_SUBSCRIBED_BOX_COUNT),
  }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribed'), requestId: z.int() }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.enum(['report.created', 'report.updated']), report: reportSchema }),
  z.object({ type: z.literal('report.removed'), reportId: idSchema, revision: z.int() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ReportEvent = Exclude<ServerMessage, { type: 'subscribed' | 'heartbeat' }>;

/** Returns null for text that is not JSON or does not match `schema`. */
export function parseLiveMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
