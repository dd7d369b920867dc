import { toLineString, toPoint } from '@gabarit/core/geometry/position';
import type { IgnFeatures } from '../../wfs/ignLayers';
import type { WfsFeature } from '../../wfs/queryFeatures';
import { MOTORWAY } from '../description/corridors';
import { BD_TOPO_LIMITS, TE_STRUCTURES } from '../description/ignStructures';
import { locatePoint } from '../description/localPoint';
import { PRESCRIPTIONS, type DemoPrescription } from '../description/prescriptions';
import { TE_ITINERARIES, type TeItinerary } from '../description/teNetworks';
import { getRoadLabel, getStructurePosition, type RoadNetwork, type Way } from './way';

/** The contents of IGN's layers for the demo region. */
export function buildIgnFeatures(network: RoadNetwork): IgnFeatures {
  return {
    ...buildTeSections(network),
    ...buildTeStructures(network),
    prescriptions: buildPrescriptions(),
    roadSections: buildRoadSections(network),
  };
}

function findItinerary(way: Way): TeItinerary | undefined {
  const label = way.tags.highway === 'motorway_link' ? MOTORWAY.ref : getRoadLabel(way);
  return TE_ITINERARIES.find(({ road, name }) => road === label && (!name || name === way.tags.name));
}

function buildTeSections(network: RoadNetwork): Pick<IgnFeatures, 'teSections' | 'sectionLinks'> {
  const teSections: WfsFeature[] = [];
  const sectionLinks: WfsFeature[] = [];
  for (const [wayIndex, way] of network.ways.entries()) {
    const itinerary = findItinerary(way);
    if (!itinerary) continue;
    const id = `DEMO-T${wayIndex}`;
    const properties = { identifiant_te: id, cpx_numero: way.tags.ref ?? null, nom_voie_ban_droite: itinerary.road };
    for (const teNetwork of itinerary.networks) {
      teSections.push({ properties: { ...properties, reseau_te: teNetwork }, geometry: toLineString(way.positions) });
    }
    for (const prescriptionId of itinerary.prescriptionIds) {
      sectionLinks.push({ properties: { identifiant_troncon_te: id, identifiant_prescription_te: prescriptionId } });
    }
  }
  return { teSections, sectionLinks };
}

function buildTeStructures(network: RoadNetwork): Pick<IgnFeatures, 'teStructures' | 'structureLinks'> {
  const teStructures: WfsFeature[] = [];
  const structureLinks: WfsFeature[] = [];
  for (const [index, { name, point, fields, prescriptionIds = [] }] of TE_STRUCTURES.entries()) {
    const id = `DEMO-F${index}`;
    teStructures.push({
      properties: { identifiant_te: id, nom_du_franchissement: name, ...fields },
      geometry: toPoint(point ? locatePoint(point) : getStructurePosition(network, name)),
    });
    for (const prescriptionId of prescriptionIds) {
      structureLinks.push({
        properties: { identifiant_franchissement_te: id, identifiant_prescription_te: prescriptionId },
      });
    }
  }
  return { teStructures, structureLinks };
}

function buildPrescriptions(): WfsFeature[] {
  return Object.entries<DemoPrescription>(PRESCRIPTIONS).map(([id, { type, authority, text, maxHeightM }]) => ({
    properties: {
      identifiant_prescription: id,
      type_de_prescription: type,
      gestionnaire_te: authority,
      prescription: text,
      hauteur_prescription: maxHeightM ?? null,
    },
  }));
}

function buildRoadSections(network: RoadNetwork): WfsFeature[] {
  return network.ways.flatMap(({ tags, positions }, wayIndex) => {
    const limit = BD_TOPO_LIMITS.find(({ name }) => name === (tags['bridge:name'] ?? tags['tunnel:name']));
    if (!limit) return [];
    const roadFields = { cleabs: `DEMO-R${wayIndex}`, cpx_numero: tags.ref ?? null, nom_voie_ban_gauche: tags.name };
    return [{ properties: { ...roadFields, ...limit.fields }, geometry: toLineString(positions) }];
  });
}
