import bcrypt from 'bcrypt';
import { queueHashTask } from './taskQueue';

export function hashSecret(secret: string, cost: number): Promise<string> {
  return queueHashTask(() => bcrypt.hash(secret, cost));
}

export function verifySecret(secret: string, hash: string): Promise<boolean> {
  return queueHashTask(() => bcrypt.compare(secret, hash));
}
