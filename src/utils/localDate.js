/** Formats the date in the phone's time zone as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

// Morning starts at 03:00 because many listeners pray before dawn.
const START_HOURS = { morning: 3, afternoon: 12, evening: 17 };

/** @returns {'morning'|'afternoon'|'evening'} */
export function getDayPeriod(date) {
  const hour = date.getHours();
  if (hour < START_HOURS.morning || hour >= START_HOURS.evening) {
    return 'evening';
  }
  return hour < START_HOURS.afternoon ? 'morning' : 'afternoon';
}
