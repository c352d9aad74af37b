import type { MovieSummary } from '../../../contract/movie';
import { useFormats } from '../settings/useLocale';
import { useSetting } from '../settings/useSetting';

/** The date that follows a movie's title, when the user has asked for one. */
export function useTitleDate({ releaseDate }: MovieSummary): string | null {
  const [showReleaseDate] = useSetting('showReleaseDate');
  const formats = useFormats();
  return showReleaseDate && releaseDate ? formats.fullDay(releaseDate) : null;
}
