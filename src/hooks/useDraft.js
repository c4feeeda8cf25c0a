import { create } from 'zustand';

import { useSession } from './useSession';

// Outlives a sheet, so that closing it by accident loses no typed text.
const useDraftStore = create(() => ({}));

/** The signed-in user's unsaved form values under `formKey`. They are held in memory only. */
export function useDraft(formKey, initialValues) {
  const userId = useSession(state => state.user?.id);
  const key = `${userId}/${formKey}`;
  const draft = useDraftStore(drafts => drafts[key]) ?? initialValues;

  return {
    draft,
    updateDraft: changes =>
      useDraftStore.setState({ [key]: { ...draft, ...changes } }),
    clearDraft: () => useDraftStore.setState({ [key]: undefined }),
  };
}
