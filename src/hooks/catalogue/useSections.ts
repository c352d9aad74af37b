import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { ReplyOf } from '../../../contract/callables';
import { type Section, SECTIONS } from '../../../contract/catalogue';
import { catalogueQuery } from '../../runtime/catalogue/catalogue';
import { useLocale } from '../settings/useLocale';
import { useRuntime } from '../useRuntime';

export interface SectionResult {
  section: Section;
  query: UseQueryResult<ReplyOf<'getSection'>>;
}

/** The first page of each section. Each loads, and fails, by itself. */
export function useSections(): SectionResult[] {
  const { catalogue } = useRuntime();
  const { country, language } = useLocale();
  const queries = useQueries({
    queries: SECTIONS.map(section =>
      catalogueQuery(catalogue, 'getSection', {
        section,
        page: 1,
        country,
        language,
      }),
    ),
  });
  return queries.map((query, index) => ({ section: SECTIONS[index]!, query }));
}
