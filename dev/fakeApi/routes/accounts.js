import { randomUUID } from 'node:crypto';
import { respond, respondWithError, respondWithNoContent } from '../responses';

const STREAM_TOKEN_LIFETIME_SEC = 24 * 60 * 60;

const findAccount = (state, email) =>
  state.accounts.find(({ user }) => user.email === email.trim().toLowerCase());

export function addAccount(state, { displayName, email, password }) {
  const user = {
    id: randomUUID(),
    email: email.trim().toLowerCase(),
    displayName,
    createdAt: new Date().toISOString(),
    streamQuality: 'auto',
  };
  state.accounts.push({ user, password });
  return user;
}

export function issueTokens(state, user) {
  const accessToken = `access-${randomUUID()}`;
  const refreshToken = `refresh-${randomUUID()}`;
  state.accessTokens.set(accessToken, user);
  state.refreshTokens.set(refreshToken, user);
  return {
    accessToken,
    refreshToken,
    streamToken: `stream-${randomUUID()}`,
    streamTokenExpiresInSec: STREAM_TOKEN_LIFETIME_SEC,
    user,
  };
}

export function findUserByAccessToken(state, headers) {
  const accessToken = headers.get('Authorization')?.replace('Bearer ', '');
  return state.accessTokens.get(accessToken);
}

const authRoutes = {
  '/auth/register': ({ state, body }) =>
    findAccount(state, body.email)
      ? respondWithError(409, 'email_taken')
      : respond(issueTokens(state, addAccount(state, body)), 201),

  '/auth/login': ({ state, body }) => {
    const account = findAccount(state, body.email);
    return account?.password === body.password
      ? respond(issueTokens(state, account.user))
      : respondWithError(401, 'invalid_credentials');
  },

  '/auth/refresh': ({ state, body }) => {
    const user = state.refreshTokens.get(body.refreshToken);
    return user
      ? respond(issueTokens(state, user))
      : respondWithError(401, 'invalid_refresh_token');
  },

  '/auth/logout': ({ state, body }) => {
    state.refreshTokens.delete(body.refreshToken);
    return respondWithNoContent();
  },

  '/auth/forgot': () => respond({ message: 'Accepted' }, 202),
};

const userRoutes = {
  GET: ({ user }) => respond(user),
  PATCH: ({ user, body }) => respond(Object.assign(user, body)),
  DELETE: ({ state, user }) => {
    state.accounts = state.accounts.filter(account => account.user !== user);
    return respondWithNoContent();
  },
};

export const accountsResource = {
  createState: () => ({
    accounts: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
  }),
  routes: [
    ...Object.entries(authRoutes).map(([path, handle]) => ({
      method: 'POST',
      path,
      isPublic: true,
      handle,
    })),
    ...Object.entries(userRoutes).map(([method, handle]) => ({
      method,
      path: '/me',
      handle,
    })),
  ],
};
