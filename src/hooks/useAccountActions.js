import { useMutation } from '@tanstack/react-query';
import { describeAccountError } from '../auth/describeAccountError';
import { accountStrings } from '../strings/accounts';
import { usePendingChangeCount } from './usePendingChangeCount';
import { useServices } from './useServices';
import { useSession } from './useSession';

const strings = accountStrings.settings;

function useAccountMutation(failureMessage, options) {
  const { toasts } = useServices();
  return useMutation({
    ...options,
    onError: error =>
      toasts.show({
        message: `${failureMessage} ${describeAccountError(error)}`,
      }),
  });
}

/** The account's streaming quality. A choice shows at once, and reverts if the server does not save it. */
export function useStreamQuality() {
  const { api, session } = useServices();
  const savedQuality = useSession(state => state.user?.streamQuality);
  const mutation = useAccountMutation(strings.streamQualityNotSaved, {
    // Mutations in one scope run in order, so the last choice is the one that is saved.
    scope: { id: 'streamQuality' },
    mutationFn: streamQuality => api.accounts.updateUser({ streamQuality }),
    onSuccess: user => session.updateUser(user),
  });

  return {
    streamQuality: mutation.isPending ? mutation.variables : savedQuality,
    setStreamQuality: mutation.mutate,
  };
}

/** Returns a function that signs out, after a confirmation if unsynced changes would be lost. */
export function useSignOut() {
  const { session, overlays } = useServices();
  const pendingChangeCount = usePendingChangeCount();

  return function requestSignOut() {
    if (pendingChangeCount === 0) {
      session.signOut();
      return;
    }
    overlays.open('confirm', {
      ...strings.signOutConfirmation(pendingChangeCount),
      isDestructive: true,
      onConfirm: () => session.signOut(),
    });
  };
}

export function useDeleteAccount() {
  const { api, session, overlays } = useServices();
  const mutation = useAccountMutation(strings.accountNotDeleted, {
    mutationFn: () => api.accounts.deleteUser(),
    onSuccess: () => session.signOut('deleted'),
  });

  function requestDeletion() {
    if (!mutation.isPending) {
      overlays.open('confirm', {
        ...strings.deleteConfirmation,
        isDestructive: true,
        onConfirm: () => mutation.mutate(),
      });
    }
  }

  return { isDeleting: mutation.isPending, requestDeletion };
}
