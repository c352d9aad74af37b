/** Typed text as a search term: no case, curly apostrophes or spare spaces. */
export function tidyQuery(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The form in which we compare text ourselves, which also drops accents. */
export function foldText(text: string): string {
  return tidyQuery(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}
