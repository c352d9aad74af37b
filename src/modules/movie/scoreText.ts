import type { Score, ScoreSource } from '../../../contract/movie';
import type { Formats } from '../../i18n/formats';

/** A score on its source's own scale, such as `8.4` and `/10`. */
export function scoreText(
  source: ScoreSource,
  score: Score | null,
  formats: Formats,
): { value: string; scale: string } {
  if (!score) {
    return { value: '–', scale: '' };
  }
  switch (source) {
    case 'criticsAgg':
    case 'audienceAgg':
      return { value: formats.percent(score.value), scale: '' };
    case 'metascore':
      return { value: formats.whole(score.value), scale: '/100' };
    default:
      return { value: formats.oneDecimal(score.value), scale: '/10' };
  }
}
