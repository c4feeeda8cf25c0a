import { formatCount } from '../../src/utils/formatCount';
import {
  formatDuration,
  formatTotalDuration,
} from '../../src/utils/formatDuration';
import { getLanguageName } from '../../src/utils/languages';
import { getDayPeriod } from '../../src/utils/localDate';
import { formatSongSubtitle } from '../../src/utils/songs';
import { buildSong } from '../support/builders';

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [318, '5:18'],
  [3727, '1:02:07'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [20, '1 min'],
  [3599, '1 h'],
  [9600, '2 h 40 min'],
])('formatTotalDuration(%d) is %s', (durationSec, expected) => {
  expect(formatTotalDuration(durationSec)).toBe(expected);
});

test('formatCount groups digits in lakhs', () => {
  expect(formatCount(120400)).toBe('1,20,400');
});

test('getLanguageName falls back to the code', () => {
  expect(getLanguageName('fj')).toBe('FJ');
});

test.each([
  [2, 'evening'],
  [3, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
])('getDayPeriod at hour %d is %s', (hour, expected) => {
  expect(getDayPeriod(new Date(2026, 0, 1, hour))).toBe(expected);
});

test('formatSongSubtitle shows the singer when the native title repeats the title', () => {
  const song = buildSong({
    title: 'आरती',
    nativeTitle: 'आरती',
    singer: 'Temple Choir',
  });

  expect(formatSongSubtitle(song)).toBe('Temple Choir · Hindi');
});
