import { expect } from '@playwright/test';

/** Waits for the Map to center on the phone, which would undo an earlier camera move. */
export async function openMap(device) {
  await device.getTab('Map').click();
  await expect(device.getButton('Your position')).toBeAttached();
}

/** `zoom` is Google's, one more than MapLibre's. */
export function moveMap(device, center, zoom) {
  return device.getMap().evaluate(({ map }, camera) => void map.jumpTo(camera), { center, zoom: zoom - 1 });
}

/** The TE networks that the map on top draws, sorted. */
export function listDrawnNetworks(device) {
  return device.getMap().evaluate(async ({ map }) => {
    const { features } = await map.getSource('lines').getData();
    return [...new Set(features.flatMap(({ properties }) => /^te:(\w+)/.exec(properties.id)?.[1] ?? []))].sort();
  });
}

/** Starts from any tab. */
export async function openStructureDetail(device, { structurePosition, structureName }) {
  await openMap(device);
  await moveMap(device, structurePosition, 17);
  await device.getMap().getByRole('button', { name: structureName }).first().click();
  await expect(device.page.getByRole('heading', { name: structureName })).toBeVisible();
}
