import type { Language } from '@gabarit/core/schemas/user';

/** Fields added to the response of `POST /auth/code`. */
export type DeliveryReceipt = Record<string, string>;

export interface CodeDelivery {
  deliverCode(message: { email: string; language: Language; code: string }): Promise<DeliveryReceipt>;
}
