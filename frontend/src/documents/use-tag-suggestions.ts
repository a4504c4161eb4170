import { documentsApi, MAX_LABEL_LENGTH } from '@pabal/contract/documents';
import { useApi } from '@/src/api/queries';

export const useTagSuggestions = (typed: string) =>
  useApi(documentsApi.tags, { q: typed.trim().slice(0, MAX_LABEL_LENGTH) }, { keepPrevious: true });
