import { expect, test } from 'vitest';
import { listNetworkEntries } from '../../src/routes/networkEntries';

const listIds = (check) => listNetworkEntries(check).map((entry) => entry[entry.type].id);

test('a prescription is listed once, after the first section that imposes it', () => {
  const teSections = [
    { id: 'first', distanceAlongM: 0, prescriptionIds: ['escort'] },
    { id: 'second', distanceAlongM: 4_000, prescriptionIds: ['escort', 'night'] },
  ];

  const ids = listIds({ teSections, structures: [], prescriptions: [{ id: 'night' }, { id: 'escort' }] });

  expect(ids).toEqual(['first', 'escort', 'second', 'night']);
});

test('the prescription of a structure is listed at that structure', () => {
  const teSections = [
    { id: 'first', distanceAlongM: 0, prescriptionIds: [] },
    { id: 'second', distanceAlongM: 4_000, prescriptionIds: [] },
  ];
  const structures = [{ distanceAlongM: 2_000, prescriptionIds: ['crossAlone'] }];

  expect(listIds({ teSections, structures, prescriptions: [{ id: 'crossAlone' }] })).toEqual([
    'first',
    'crossAlone',
    'second',
  ]);
});
