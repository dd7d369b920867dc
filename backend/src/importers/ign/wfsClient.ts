import { setTimeout as sleep } from 'node:timers/promises';
import { XMLParser } from 'fast-xml-parser';
import pRetry, { AbortError } from 'p-retry';

export interface WfsOptions {
  wfsUrl: string;
  /** The delay before the first retry. It doubles with each attempt. */
  retryDelayMs?: number;
  /** The default stays under IGN's limit of 30 requests a second. */
  requestIntervalMs?: number;
  requestTimeoutMs?: number;
  reportProgress?: (message: string) => void;
}

/** Sends one WFS request. A `parseBody` that throws causes a retry, as a truncated response should. */
export type WfsClient = <Result>(
  parameters: Record<string, string>,
  parseBody: (body: string) => Result,
) => Promise<Result>;

const RETRY_COUNT = 5;
const MAX_RETRY_AFTER_S = 300;
const REPEATED_ELEMENTS = ['FeatureType', 'element', 'Exception'];

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (tagName) => REPEATED_ELEMENTS.includes(tagName),
});

export function parseXml(body: string): unknown {
  return xmlParser.parse(body);
}

/** The service reports errors as XML, sometimes with HTTP 200. */
function findExceptionText(body: string): string | null {
  if (!/^\s*(<\?xml[^>]*>\s*)?<(\w+:)?ExceptionReport/.test(body)) return null;
  return String(xmlParser.parse(body).ExceptionReport.Exception?.[0]?.ExceptionText ?? 'ExceptionReport');
}

async function fetchBody(url: URL, timeoutMs: number): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  const body = await response.text();
  const exceptionText = findExceptionText(body);
  if (response.ok && exceptionText === null) return body;

  const message = `HTTP ${response.status}: ${exceptionText ?? response.statusText}`;
  if (response.status >= 400 && response.status < 500 && response.status !== 429) throw new AbortError(message);
  await sleep(1_000 * Math.min(Number(response.headers.get('retry-after')) || 0, MAX_RETRY_AFTER_S));
  throw new Error(message);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? `${error.message} (${error.cause.message})` : error.message;
}

/** The caller awaits each request before the next, which the rate limit relies on. */
export function createWfsClient(options: WfsOptions): WfsClient {
  const { wfsUrl, retryDelayMs = 2_000, requestIntervalMs = 35, requestTimeoutMs = 90_000, reportProgress } = options;
  let requestInterval: Promise<void> = Promise.resolve();

  return async (parameters, parseBody) => {
    const url = new URL(wfsUrl);
    for (const [name, value] of Object.entries({ SERVICE: 'WFS', VERSION: '2.0.0', ...parameters })) {
      url.searchParams.set(name, value);
    }
    const requestName = [parameters.REQUEST, parameters.TYPENAMES].filter(Boolean).join(' ');
    try {
      return await pRetry(
        async () => {
          await requestInterval;
          requestInterval = sleep(requestIntervalMs);
          return parseBody(await fetchBody(url, requestTimeoutMs));
        },
        {
          retries: RETRY_COUNT,
          minTimeout: retryDelayMs,
          onFailedAttempt: (error) =>
            reportProgress?.(`${requestName}, attempt ${error.attemptNumber} failed: ${describeError(error)}`),
        },
      );
    } catch (error) {
      throw new Error(`${requestName} failed at ${url.host}: ${describeError(error)}`, { cause: error });
    }
  };
}
