import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useVideosQuery(songId) {
  const { songDetails } = useServices().api;
  return usePagedQuery(['catalogue', 'videos', songId], cursor =>
    songDetails.listVideos(songId, { cursor }),
  );
}
