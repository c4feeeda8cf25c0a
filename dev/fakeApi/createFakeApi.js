import { AxiosError, AxiosHeaders } from 'axios';
import { respondWithError } from './responses';
import { resources } from './routes';
import { findUserByAccessToken } from './routes/accounts';
import { validateResponse } from './validateResponse';

const cloneJson = value =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

/** Returns the values of a template's `{name}` segments, or null if `path` does not match it. */
function matchPath(template, path) {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  return match && { ...match.groups };
}

const matchesRequest = (route, request) =>
  route.method === request.method && matchPath(route.path, request.path);

/**
 * The in-memory API for Jest, as an axios adapter. Each resource in routes/ supplies
 * `{ createState, routes: [{ method, path, isPublic, handle(request) }] }`.
 */
export function createFakeApi() {
  const state = Object.assign(
    {},
    ...resources.map(resource => resource.createState?.()),
  );
  const routes = resources.flatMap(resource => resource.routes);
  const requests = [];
  const interceptors = new Set();
  let isReachable = true;

  function routeRequest(request) {
    const route = routes.find(candidate => matchesRequest(candidate, request));
    if (!route) {
      throw new Error(`No fake route for ${request.method} ${request.path}`);
    }
    const user = findUserByAccessToken(state, request.headers);
    if (!user && !route.isPublic) {
      return respondWithError(401, 'invalid_token');
    }
    const params = matchPath(route.path, request.path);
    const { status, body } = route.handle({ ...request, params, state, user });
    const response = { status, body: cloneJson(body) };
    validateResponse(route, response);
    return response;
  }

  async function adapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: cloneJson(config.params) ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: AxiosHeaders.from(config.headers),
    };
    requests.push(request);

    const interceptor = [...interceptors].findLast(candidate =>
      matchesRequest(candidate, request),
    );
    const forward = () => routeRequest(request);
    const result =
      isReachable &&
      (await (interceptor ? interceptor.handle(request, forward) : forward()));
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, body: data, headers = {} } = result;
    const response = { status, data, headers, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, null, config, null, response);
    }
    return response;
  }

  return {
    adapter,
    state,
    requests,

    findRequests: (method, path) =>
      requests.filter(request => matchesRequest({ method, path }, request)),

    setReachable(value) {
      isReachable = value;
    },

    /**
     * Answers matching requests with `handle(request, forward)` until the result is called.
     * `forward()` runs the real route, and a result of null simulates a lost response.
     */
    intercept(method, path, handle) {
      const interceptor = { method, path, handle };
      interceptors.add(interceptor);
      return () => interceptors.delete(interceptor);
    },
  };
}
