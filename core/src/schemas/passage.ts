import { z } from 'zod';
import { convoySchema } from './convoy';
import { idSchema, timestampSchema } from './primitives';
import { TRAVEL_DIRECTIONS } from './routeCheck';

export const MAX_PASSAGE_BATCH_SIZE = 500;

/** A convoy's passage through a structure. The API never returns its author. */
export const passageSchema = z.object({
  id: idSchema,
  structureId: idSchema,
  passedAt: timestampSchema,
  convoy: convoySchema,
  direction: z.enum(TRAVEL_DIRECTIONS),
});
export type Passage = z.infer<typeof passageSchema>;

export const passageBatchSchema = z.object({ passages: z.array(passageSchema).min(1).max(MAX_PASSAGE_BATCH_SIZE) });
export type PassageBatch = z.infer<typeof passageBatchSchema>;

export const passageReceiptSchema = z.object({
  /** The structures that the server does not know. The batch's other passages are stored. */
  unknownStructureIds: z.array(idSchema),
});

/** One convoy's passage, however many of its vehicles logged it. */
export const passageHistoryEntrySchema = passageSchema.omit({ structureId: true });
export type PassageHistoryEntry = z.infer<typeof passageHistoryEntrySchema>;
