import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { addReport } from '../../dev/fakeApi/routes/reports';
import { buildSong } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, pressControl } from '../support/player';
import { renderWithServices } from '../support/render';

const NOTE = 'Stops after the first doha';

const getNoteField = () => screen.getByLabelText('Note (optional)');

async function renderReportSheet({ earlierReports = [], isOnline } = {}) {
  const services = createTestServices({ isOnline });
  const { state } = services.fakeApi;
  const song = buildSong({ title: 'Hanuman Chalisa' });
  state.songs.push(song);
  earlierReports.forEach(fields =>
    addReport(state, state.accounts[0].user, { song, ...fields }),
  );
  renderWithServices(<></>, services);
  const openSheet = () =>
    act(async () => services.overlays.open('reportProblem', { song }));
  await openSheet();
  return { ...services, song, openSheet };
}

async function sendReport(note = '') {
  await pressControl('radio', "Won't play");
  fireEvent.changeText(getNoteField(), note);
  await pressButton('Send report');
}

describe('the form', () => {
  test('offers the five types', async () => {
    await renderReportSheet();

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  test('limits the note to 500 characters and counts them', async () => {
    await renderReportSheet();

    fireEvent.changeText(getNoteField(), NOTE);

    expect(getNoteField()).toHaveProp('maxLength', 500);
    expect(screen.getByText('26/500')).toBeVisible();
  });

  test('sends the type and note, then shows "Report sent"', async () => {
    const { fakeApi, song, toastLog } = await renderReportSheet();

    await sendReport(NOTE);

    await waitFor(() =>
      expect(toastLog).toMatchObject([{ message: 'Report sent' }]),
    );
    expect(fakeApi.state.reports).toMatchObject([
      { songId: song.id, type: 'play', note: NOTE },
    ]);
  });

  test('sends nothing without a type', async () => {
    const { fakeApi } = await renderReportSheet();

    await pressButton('Send report');

    expect(screen.getByText('Choose what went wrong')).toBeVisible();
    expect(fakeApi.findRequests('POST', '/reports')).toEqual([]);
  });

  test('a duplicate shows "Already reported"', async () => {
    await renderReportSheet({ earlierReports: [{ type: 'play' }] });

    await sendReport();

    expect(await screen.findByText('Already reported')).toBeVisible();
  });

  test('a server error keeps the note', async () => {
    const { fakeApi } = await renderReportSheet();
    fakeApi.intercept('POST', '/reports', () =>
      respondWithError(503, 'service_unavailable'),
    );

    await sendReport(NOTE);

    expect(await screen.findByText(/^Couldn't send your report/)).toBeVisible();
    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });

  test('sending offline says so and keeps the note', async () => {
    await renderReportSheet({ isOnline: false });

    await sendReport(NOTE);

    expect(await screen.findByText(/^No connection/)).toBeVisible();
    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });

  test('an unsent note survives closing the sheet', async () => {
    const { overlays, openSheet } = await renderReportSheet();
    fireEvent.changeText(getNoteField(), NOTE);
    await act(async () => overlays.close());

    await openSheet();

    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });

  test('a sent note is cleared', async () => {
    const { overlays, openSheet } = await renderReportSheet();
    await sendReport(NOTE);
    await waitFor(() => expect(overlays.store.getState().overlay).toBeNull());

    await openSheet();

    expect(getNoteField()).toHaveDisplayValue('');
  });
});

describe('earlier reports', () => {
  test('show their type, date and status', async () => {
    await renderReportSheet({
      earlierReports: [
        {
          type: 'quality',
          status: 'resolved',
          createdAt: '2026-01-03T12:00:00Z',
        },
      ],
    });

    expect(await screen.findByRole('listitem')).toHaveTextContent(
      /Poor quality · 3 Jan.*Resolved/,
    );
  });

  test('load a further page on request', async () => {
    await renderReportSheet({
      earlierReports: Array(12).fill({ type: 'other', status: 'rejected' }),
    });

    await pressButton('Show more reports');

    await waitFor(() =>
      expect(screen.getAllByRole('listitem')).toHaveLength(12),
    );
  });
});
