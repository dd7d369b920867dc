// A local stand-in for IGN's WFS 2.0.0 service, with a switch for each fault that the real one is known to show.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Response } from 'express';
import { queryFeatures, type WfsFeature, type WfsLayerData } from './queryFeatures';
import { buildCapabilities, buildExceptionReport, buildFeatureTypeSchema } from './wfsDocuments';

type WfsQuery = Record<string, string | undefined>;

const FAULT_RESPONSES = {
  rateLimit: (response: Response) => response.status(429).set('retry-after', '1').send('Too Many Requests'),
  serverError: (response: Response) => response.sendStatus(500),
  xmlErrorWithStatus200: (response: Response) => response.type('xml').send(buildExceptionReport('Pool exhausted')),
  truncatedJson: (response: Response) => response.type('json').send('{"type":"FeatureCollection","features":[{'),
  noResponse: () => undefined,
};

export type WfsFault = keyof typeof FAULT_RESPONSES;

export interface WfsServerOptions {
  layers: WfsLayerData[];
  /** The responses to the first GetFeature requests, in order. Null serves that request normally. */
  faults?: (WfsFault | null)[];
  /** A larger COUNT is cut silently. */
  maxPageSize?: number;
  /** Serves this value as `numberMatched` instead of the true count. */
  numberMatched?: number | 'unknown';
  /** Starts each page after the first one row early, as an unstable sort order can. */
  hasOverlappingPages?: boolean;
}

export interface WfsServer {
  url: string;
  /** The query of every request so far. */
  requests: WfsQuery[];
  stopServer(): Promise<void>;
}

/** The pages of one download share their filter and order, so a national layer is sorted once. */
const lastResults = new WeakMap<WfsLayerData, { key: string; features: WfsFeature[] }>();

function getMatchingFeatures(layer: WfsLayerData, { CQL_FILTER, SORTBY }: WfsQuery): WfsFeature[] {
  const key = JSON.stringify([CQL_FILTER, SORTBY]);
  const lastResult = lastResults.get(layer);
  const features = lastResult?.key === key ? lastResult.features : queryFeatures(layer, CQL_FILTER, SORTBY);
  lastResults.set(layer, { key, features });
  return features;
}

function buildPage(layer: WfsLayerData, query: WfsQuery, options: WfsServerOptions): object {
  if (query.OUTPUTFORMAT !== 'application/json') throw new Error('Expected OUTPUTFORMAT=application/json');
  const features = getMatchingFeatures(layer, query);
  const pageSize = Math.min(Number(query.COUNT ?? Infinity), options.maxPageSize ?? 5_000);
  const startIndex = Math.max(0, Number(query.STARTINDEX ?? 0) - (options.hasOverlappingPages ? 1 : 0));
  const pageFeatures = features.slice(startIndex, startIndex + pageSize);
  return {
    type: 'FeatureCollection',
    features: pageFeatures.map(({ properties, geometry = null }) => ({
      type: 'Feature',
      geometry,
      properties: Object.fromEntries(layer.fields.map((field) => [field, properties[field] ?? null])),
    })),
    numberMatched: options.numberMatched ?? features.length,
    numberReturned: pageFeatures.length,
  };
}

function sendResult(response: Response, query: WfsQuery, options: WfsServerOptions): Response {
  if (query.SERVICE !== 'WFS' || query.VERSION !== '2.0.0') throw new Error('Expected SERVICE=WFS and VERSION=2.0.0');
  if (query.REQUEST === 'GetCapabilities') return response.type('xml').send(buildCapabilities(options.layers));
  const layer = options.layers.find(({ name }) => name === query.TYPENAMES);
  if (!layer) throw new Error(`Feature type ${query.TYPENAMES} unknown`);
  if (query.REQUEST === 'DescribeFeatureType') return response.type('xml').send(buildFeatureTypeSchema(layer));
  if (query.REQUEST === 'GetFeature') return response.json(buildPage(layer, query, options));
  throw new Error(`No such operation ${query.REQUEST}`);
}

/** Listens on a free port of the loopback interface. */
export async function startWfsServer(options: WfsServerOptions): Promise<WfsServer> {
  const requests: WfsQuery[] = [];
  const remainingFaults = [...(options.faults ?? [])];
  const app = express().get('/wfs/ows', (request, response) => {
    const query = request.query as WfsQuery;
    requests.push(query);
    const fault = query.REQUEST === 'GetFeature' ? remainingFaults.shift() : null;
    try {
      if (fault) FAULT_RESPONSES[fault](response);
      else sendResult(response, query, options);
    } catch (error) {
      response
        .status(400)
        .type('xml')
        .send(buildExceptionReport((error as Error).message));
    }
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/wfs/ows`,
    requests,
    async stopServer() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
