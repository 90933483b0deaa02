export const DETAIL_SEPARATOR = '・';

/** Joins the non-empty parts of a caption. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
