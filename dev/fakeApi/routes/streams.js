import { respond } from '../responses';

/** Every stream exists. Tests intercept these routes to make one fail. */
export const streamsResource = {
  routes: [
    {
      method: 'HEAD',
      path: '/songs/{songId}/stream',
      isPublic: true,
      handle: () => respond(undefined),
    },
    {
      method: 'GET',
      path: '/health',
      isPublic: true,
      handle: () => respond({ status: 'ok' }),
    },
  ],
};
