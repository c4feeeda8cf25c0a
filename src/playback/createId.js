let idCount = 0;

/** The timestamp keeps new ids distinct from those persisted by an earlier launch. */
export function createId() {
  idCount += 1;
  return `${Date.now().toString(36)}-${idCount}`;
}
