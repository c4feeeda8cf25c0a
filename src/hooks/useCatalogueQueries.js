import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const NEW_SONG_COUNT = 20;
export const TOP_RATED_PREVIEW_COUNT = 10;
export const TOP_RATED_COUNT = 50;
export const PAGE_SIZE = 40;
const NEW_COLLECTION_COUNT_PER_KIND = 6;

const selectItems = page => page.items;
const selectFeatured = response => response.featured;

export function useNewSongsQuery(language) {
  const { catalogue } = useServices().api;
  return useQuery({
    queryKey: ['catalogue', 'newSongs', language],
    queryFn: () => catalogue.listSongs({ language, limit: NEW_SONG_COUNT }),
    select: selectItems,
  });
}

export function useTopRatedSongsQuery(language, limit) {
  const { catalogue } = useServices().api;
  return useQuery({
    queryKey: ['catalogue', 'topRatedSongs', language, limit],
    queryFn: () => catalogue.listTopRatedSongs({ language, limit }),
    select: selectItems,
  });
}

/** The data is null when nothing is featured on `date` in `language`. */
export function useFeaturedQuery(date, language) {
  const { catalogue } = useServices().api;
  return useQuery({
    queryKey: ['catalogue', 'featured', date, language],
    queryFn: () => catalogue.getFeatured({ date, language }),
    select: selectFeatured,
  });
}

/** The newest albums and movies, alternating, each as `{ kind, collection }`. */
export function useNewCollectionsQuery(language) {
  const { catalogue } = useServices().api;

  async function fetchEntries(kind) {
    const page = await catalogue.listCollections(kind, {
      language,
      sort: 'added',
      limit: NEW_COLLECTION_COUNT_PER_KIND,
    });
    return page.items.map(collection => ({ kind, collection }));
  }

  return useQuery({
    queryKey: ['catalogue', 'newCollections', language],
    async queryFn() {
      const [albums, movies] = await Promise.all([
        fetchEntries('album'),
        fetchEntries('movie'),
      ]);
      return Array.from({ length: NEW_COLLECTION_COUNT_PER_KIND })
        .flatMap((_, index) => [albums[index], movies[index]])
        .filter(Boolean);
    },
  });
}

/** @param {'album'|'movie'|'deity'} kind */
export function useBrowseQuery(kind, language) {
  const { catalogue } = useServices().api;
  return usePagedQuery(['catalogue', 'browse', kind, language], cursor =>
    kind === 'deity'
      ? catalogue.listDeities({ language, cursor })
      : catalogue.listCollections(kind, {
          language,
          sort: 'title',
          limit: PAGE_SIZE,
          cursor,
        }),
  );
}

/** @param {{language?: string|null, singer?: string, deityId?: string}} filter */
export function useSongsQuery(filter) {
  const { catalogue } = useServices().api;
  return usePagedQuery(['catalogue', 'songs', filter], cursor =>
    catalogue.listSongs({ ...filter, limit: PAGE_SIZE, cursor }),
  );
}

/** The data is `{ collection, songs }`. */
export function useCollectionQuery(kind, id) {
  const { catalogue } = useServices().api;
  return useQuery({
    queryKey: ['catalogue', 'collection', kind, id],
    async queryFn() {
      const [collection, songs] = await Promise.all([
        catalogue.getCollection(kind, id),
        catalogue.getCollectionSongs(kind, id),
      ]);
      return { collection, songs };
    },
  });
}

export function useDeityQuery(id) {
  const { catalogue } = useServices().api;
  return useQuery({
    queryKey: ['catalogue', 'deity', id],
    queryFn: () => catalogue.getDeity(id),
  });
}
