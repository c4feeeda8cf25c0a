import { respond } from '../responses';

/** Playback tests answer HEAD requests for streams themselves, through `intercept`. */
export const streamsResource = {
  routes: [
    {
      method: 'GET',
      path: '/health',
      isPublic: true,
      handle: () => respond({ status: 'ok' }),
    },
  ],
};
