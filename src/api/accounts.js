/** @typedef {import('./schema').components['schemas']} Schemas */

/** The routes that create and end sessions. `http` is the public client. */
export function createAuthApi(http) {
  const post = async (path, body) => (await http.post(path, body)).data;

  return {
    register: ({ displayName, email, password }) =>
      post('/auth/register', { displayName, email, password }),
    logIn: ({ email, password }) => post('/auth/login', { email, password }),
    refreshTokens: refreshToken => post('/auth/refresh', { refreshToken }),
    logOut: refreshToken => post('/auth/logout', { refreshToken }),
    requestPasswordReset: email => post('/auth/forgot', { email }),
  };
}

/** The signed-in user's account. `http` is the authenticated client. */
export function createAccountsApi(http) {
  return {
    getUser: async () => (await http.get('/me')).data,
    updateUser: async changes => (await http.patch('/me', changes)).data,
    deleteUser: async () => (await http.delete('/me')).data,
  };
}
