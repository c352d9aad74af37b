/** Any other scheme could dial a number, open a file or launch another app. */
export function isWebAddress(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
