import axios, { AxiosError } from 'axios';

class FakeFailure {
  constructor(properties) {
    Object.assign(this, properties);
  }
}

export const createErrorResponse = (status, code, body) =>
  new FakeFailure({ status, data: { code, message: code, ...body } });
export const NETWORK_FAILURE = new FakeFailure({ axiosCode: AxiosError.ERR_NETWORK });
export const TIMEOUT_FAILURE = new FakeFailure({ axiosCode: AxiosError.ETIMEDOUT });

/**
 * Answers the requests of axios instances created afterwards, and records them.
 * `responses` maps "METHOD /path" to a body, a failure, or a function from the request to either. Tests may change it.
 */
export function installFakeApi(responses) {
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers, timeout: config.timeout };
    requests.push(request);

    const handler = route in responses ? responses[route] : NETWORK_FAILURE;
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof FakeFailure) {
      throw new AxiosError(`${route} failed`, result.axiosCode, config, null, result.status ? result : undefined);
    }
    return { status: 200, data: result, headers: {}, config };
  };

  return { responses, requests, listRequests: (route) => requests.filter((request) => request.route === route) };
}
