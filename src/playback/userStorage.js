/** Storage whose records are stamped with their user, and invisible to any other. */
export function createUserStorage({ storage, session }) {
  function getUserId() {
    const { status, user } = session.store.getState();
    return status === 'signedIn' ? user.id : null;
  }

  return {
    getUserId,
    read(key) {
      const record = storage.read(key);
      return record?.userId === getUserId() ? record.value : null;
    },
    write(key, value) {
      const userId = getUserId();
      if (userId !== null) {
        storage.write(key, { userId, value });
      }
    },
  };
}
