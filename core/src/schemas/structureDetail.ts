import { z } from 'zod';
import { passageHistoryEntrySchema } from './passage';
import { reportSchema } from './report';
import { structureSchema } from './structure';
import { prescriptionSchema } from './teSection';

export const structureDetailSchema = structureSchema.extend({
  /** Those in force today. */
  prescriptions: z.array(prescriptionSchema),
  /** The active reports, newest first. */
  reports: z.array(reportSchema),
  /** The convoy history, newest first. */
  passages: z.array(passageHistoryEntrySchema),
});
export type StructureDetail = z.infer<typeof structureDetailSchema>;
