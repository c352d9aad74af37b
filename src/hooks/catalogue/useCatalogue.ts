import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReplyOf, RequestOf } from '../../../contract/callables';
import {
  type CatalogueCall,
  catalogueQuery,
} from '../../runtime/catalogue/catalogue';
import { useRuntime } from '../useRuntime';

/** One catalogue reply. A saved copy shows at once, however old it is. */
export function useCatalogue<Name extends CatalogueCall>(
  name: Name,
  request: RequestOf<Name>,
): UseQueryResult<ReplyOf<Name>> {
  return useQuery(catalogueQuery(useRuntime().catalogue, name, request));
}
