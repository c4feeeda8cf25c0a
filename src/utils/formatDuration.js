import { commonStrings } from '../strings/common';

const padToTwoDigits = value => String(value).padStart(2, '0');

/** Formats a position or song length as "5:18" or "1:02:07". */
export function formatDuration(durationSec) {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padToTwoDigits(wholeSec % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats the length of a list as "41 min" or "2 h 40 min", rounded up to the minute. */
export function formatTotalDuration(durationSec) {
  const totalMinutes = Math.ceil(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return commonStrings.minutes(minutes);
  }
  return minutes === 0
    ? commonStrings.hours(hours)
    : `${commonStrings.hours(hours)} ${commonStrings.minutes(minutes)}`;
}
