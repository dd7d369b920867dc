import { CONVOY_FIELDS, type Convoy } from '../schemas/convoy';

export function areConvoysEqual(left: Convoy | null, right: Convoy | null): boolean {
  return CONVOY_FIELDS.every((field) => left?.[field] === right?.[field]);
}
