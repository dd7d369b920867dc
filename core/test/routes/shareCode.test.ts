import { expect, test } from 'vitest';
import { parseShareCode } from '../../src/routes/shareCode';

test.each(['ABCD2345', 'abcd2345', ' ABCD 2345\n', 'abcd-2345', 'ABCD\u20132345', '\u200EABCD\u00A02345'])(
  '%j is read as ABCD2345',
  (text) => {
    expect(parseShareCode(text)).toBe('ABCD2345');
  },
);

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD234I', 'ABCD234O', 'ABCD2340', 'ABCD2341'])('%j is not a code', (text) => {
  expect(parseShareCode(text)).toBeNull();
});
