import { ERROR_STATUSES } from '@gabarit/core/schemas/error';
import axios, { AxiosError } from 'axios';

/** Throw this from a handler to answer with one of the API's errors. */
export function createApiError(code, details = {}) {
  const response = { status: ERROR_STATUSES[code], data: { error: { code, message: code, ...details } } };
  return new AxiosError(code, undefined, undefined, undefined, response);
}

/** An HTTP client that answers from handlers. A request without a handler, or sent offline, is a network error. */
export function createFakeApi(deviceStatus) {
  const handlers = [];
  const requests = [];
  const compilePattern = (pattern) => new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`);

  async function handleRequest({ method, url, params, headers, data }) {
    if (!deviceStatus.getState().isOnline) throw new AxiosError('Network Error');
    const request = {
      line: `${method.toUpperCase()} ${url}`,
      path: url,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    const handler = handlers.find(({ expression }) => expression.test(request.line));
    if (!handler) throw new AxiosError('Network Error');
    return { status: 200, headers: {}, data: await handler.getResponseBody(request) };
  }

  return {
    httpClient: axios.create({ adapter: handleRequest }),
    /** `pattern` is such as "PUT /routes/:id". The latest handler wins. */
    setHandler: (pattern, getResponseBody) =>
      void handlers.unshift({ expression: compilePattern(pattern), getResponseBody }),
    listRequests: (pattern) => requests.filter((request) => compilePattern(pattern).test(request.line)),
  };
}
