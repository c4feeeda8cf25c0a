export const respond = (body, status = 200) => ({ status, body });

export const respondWithNoContent = () => ({ status: 204 });

export const respondWithError = (status, code) => ({
  status,
  body: { code, message: code },
});

/** One page of `items`. The fake's cursor is an offset. */
export function respondWithPage(items, { cursor = 0, limit = 50 } = {}) {
  const endIndex = Number(cursor) + Number(limit);
  return respond({
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  });
}
