const countFormat = new Intl.NumberFormat('en-IN');

/** Formats with Indian digit grouping: 120400 becomes "1,20,400". */
export function formatCount(count) {
  return countFormat.format(count);
}
