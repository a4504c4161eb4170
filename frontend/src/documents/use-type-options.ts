import { documentsApi } from '@pabal/contract/documents';
import { useApi } from '@/src/api/queries';

/** The company's types as options, with the chosen one even if it is not on the list. */
export function useTypeOptions(chosen?: string) {
  const listed = useApi(documentsApi.types, {}).data?.items ?? [];
  const types = chosen && !listed.includes(chosen) ? [...listed, chosen] : listed;
  return types.map((type) => ({ value: type, label: type }));
}
