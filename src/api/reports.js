/** @typedef {import('./schema').components['schemas']} Schemas */

export const REPORT_TYPES = ['load', 'play', 'wrong_audio', 'quality', 'other'];
export const MAX_REPORT_NOTE_LENGTH = 500;

const REPORTS_PAGE_SIZE = 10;

/** @param {import('axios').AxiosInstance} http */
export function createReportsApi(http) {
  return {
    /**
     * Rejects with code `duplicate_report` while the user has an open report
     * with the same songId and type.
     * @returns {Promise<Schemas['ProblemReport']>}
     */
    async createReport({ songId, type, note }) {
      const response = await http.post('/reports', { songId, type, note });
      return response.data;
    },

    /** @returns {Promise<Schemas['Page_ProblemReport_']>} */
    async listReports({ cursor } = {}) {
      const response = await http.get('/reports', {
        params: { limit: REPORTS_PAGE_SIZE, cursor },
      });
      return response.data;
    },
  };
}
