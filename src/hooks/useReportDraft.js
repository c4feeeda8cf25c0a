import { create } from 'zustand';

import { useSession } from './useSession';

const EMPTY_DRAFT = { type: null, note: '' };

// Outlives the sheet, so that closing it by accident loses no typed text.
const useDraftStore = create(() => ({}));

/** The signed-in user's unsent report on a song. It is held in memory only. */
export function useReportDraft(songId) {
  const userId = useSession(state => state.user?.id);
  const key = `${userId}/${songId}`;
  const draft = useDraftStore(drafts => drafts[key] ?? EMPTY_DRAFT);

  return {
    draft,
    updateDraft: changes =>
      useDraftStore.setState({ [key]: { ...draft, ...changes } }),
    clearDraft: () => useDraftStore.setState({ [key]: undefined }),
  };
}
