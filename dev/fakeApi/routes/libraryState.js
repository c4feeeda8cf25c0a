/** The user's library in the fake's state, which tests may read and edit. */
export function getUserLibrary(state, userId) {
  state.libraries[userId] ??= {
    playlists: [],
    favouriteIds: [],
    ratings: {},
    reactions: {},
    responsesByKey: {},
  };
  return state.libraries[userId];
}

export const findById = (items, id) => items.find(item => item.id === id);

/** Builds a route whose handler also receives `library` and honours the Idempotency-Key. */
export function createLibraryRoute(method, path, handle) {
  return {
    method,
    path,
    handle(request) {
      const library = getUserLibrary(request.state, request.user.id);
      const key = request.headers.get('Idempotency-Key');
      const response =
        library.responsesByKey[key] ?? handle({ ...request, library });
      if (key && response.status < 400) {
        library.responsesByKey[key] = JSON.parse(JSON.stringify(response));
      }
      return response;
    },
  };
}
