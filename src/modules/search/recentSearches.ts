const MAX_RECENT = 10;

/** Newest first. The half-typed searches that led up to one are dropped. */
export function withSearch(recent: string[], query: string): string[] {
  const earlier = recent.filter(
    (other, index) =>
      other !== query && !(index === 0 && query.startsWith(other)),
  );
  return [query, ...earlier].slice(0, MAX_RECENT);
}
