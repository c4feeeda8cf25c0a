import { randomUUID } from 'node:crypto';
import { respond, respondWithError, respondWithPage } from '../responses';

const OPEN_STATUSES = ['open', 'in_progress'];

const findUserReports = (state, user) =>
  state.reports.filter(({ userId }) => userId === user.id);

export function addReport(state, user, { song, ...fields }) {
  const report = {
    id: randomUUID(),
    userId: user.id,
    songId: song.id,
    song,
    note: null,
    status: 'open',
    createdAt: new Date().toISOString(),
    resolvedAt: null,
    ...fields,
  };
  state.reports.unshift(report);
  return report;
}

function createReport({ state, user, body: { songId, type, note } }) {
  const song = state.songs.find(({ id }) => id === songId);
  if (!song) {
    return respondWithError(404, 'not_found');
  }
  const isDuplicate = findUserReports(state, user).some(
    report =>
      report.songId === songId &&
      report.type === type &&
      OPEN_STATUSES.includes(report.status),
  );
  return isDuplicate
    ? respondWithError(409, 'duplicate_report')
    : respond(addReport(state, user, { song, type, note }), 201);
}

export const reportsResource = {
  createState: () => ({ reports: [] }),
  routes: [
    { method: 'POST', path: '/reports', handle: createReport },
    {
      method: 'GET',
      path: '/reports',
      handle: ({ state, user, query }) =>
        respondWithPage(findUserReports(state, user), query),
    },
  ],
};
