import { documentsApi } from '@pabal/contract/documents';
import { useApi } from '@/src/api/queries';

/** The company's types as options, then any of `others` that are not on its list, such as a sender's own. */
export function useTypeOptions(...others: (string | undefined)[]) {
  const listed = useApi(documentsApi.types, {}).data?.items ?? [];
  return [...new Set([...listed, ...others])].flatMap((type) => (type ? { value: type, label: type } : []));
}
