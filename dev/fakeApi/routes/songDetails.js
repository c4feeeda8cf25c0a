import { respond, respondWithError, respondWithPage } from '../responses';

const respondIfFound = body =>
  body ? respond(body) : respondWithError(404, 'not_found');

export const songDetailsResource = {
  createState: () => ({ lyricsBySongId: new Map(), videosBySongId: new Map() }),
  routes: [
    {
      method: 'GET',
      path: '/songs/{songId}',
      handle: ({ state, params }) =>
        respondIfFound(state.songs.find(song => song.id === params.songId)),
    },
    {
      method: 'GET',
      path: '/songs/{songId}/lyrics',
      handle: ({ state, params }) =>
        respondIfFound(state.lyricsBySongId.get(params.songId)),
    },
    {
      method: 'GET',
      path: '/songs/{songId}/videos',
      handle: ({ state, params, query }) =>
        respondWithPage(state.videosBySongId.get(params.songId) ?? [], query),
    },
  ],
};
