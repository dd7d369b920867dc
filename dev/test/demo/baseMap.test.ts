import { join } from 'node:path';
import { importRoads } from '@gabarit/backend/importers/roads/importRoads';
import { startTestApi } from '@gabarit/backend/testing/testApi';
import { getBoundingBox, getBoundingBoxAround, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import express from 'express';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createBaseMapRouter } from '../../api/baseMapRouter';

const { database, storage } = await startTestApi();
const { dataDirectory } = storage;
const client = supertest(express().use(createBaseMapRouter(dataDirectory)));

async function importJunction(streetName = 'Rue Basse') {
  const pbfPath = join(dataDirectory, 'junction.osm.pbf');
  const positions = await writeAsciiMapPbf(pbfPath, {
    map: `
      A---B---C
          |
          D`,
    ways: {
      ABC: { highway: 'primary', ref: 'D 1', name: 'Route Haute' },
      BD: { highway: 'residential', name: streetName },
    },
  });
  await importRoads({ database, dataDirectory, pbfPath });
  return positions;
}

const positions = await importJunction();

async function fetchFeatures(zoom, box = padBoundingBox(getBoundingBox(Object.values(positions)), 100)) {
  return (await client.get(`/dev/roads?bbox=${box}&zoom=${zoom}`).expect(200)).body.features;
}

const listNames = (features) => features.map(({ properties }) => properties.name);

test('serves each road as one feature, with its class and its number or name', async () => {
  const features = await fetchFeatures(15);

  expect(features.map(({ properties }) => properties)).toEqual([
    { roadClass: 'primary', name: 'D 1' },
    { roadClass: 'minor', name: 'Rue Basse' },
  ]);
});

test('omits streets at a low zoom', async () => {
  expect(listNames(await fetchFeatures(8))).toEqual(['D 1']);
});

test('omits roads outside bbox', async () => {
  expect(listNames(await fetchFeatures(15, getBoundingBoxAround(positions.D, 50)))).toEqual(['Rue Basse']);
});

test('omits a vertex that does not change the line', async () => {
  const [road] = await fetchFeatures(8);

  expect(road.geometry.coordinates).toHaveLength(2);
});

test('serves a graph that was imported after the first request', async () => {
  onTestFinished(() => importJunction());
  await fetchFeatures(15);

  await importJunction('Rue Neuve');

  expect(listNames(await fetchFeatures(15))).toEqual(['D 1', 'Rue Neuve']);
});

test.each([
  ['bbox', 'bbox=1,48,0,47&zoom=10'],
  ['zoom', 'bbox=0,47,1,48&zoom=high'],
])('refuses an invalid %s', async (parameter, query) => {
  const { body } = await client.get(`/dev/roads?${query}`).expect(400);

  expect(body.error.issues).toMatchObject([{ parameter }]);
});
