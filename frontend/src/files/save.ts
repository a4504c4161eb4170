import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import { filesApi, type FileRecord } from '@pabal/contract/files';
import { attempt } from '@/src/components/overlays/toasts';
import { handOver } from './download';

/** Saves what an endpoint answers with, such as a zip or an export. */
export const saveDownload = <E extends Endpoint>(endpoint: E, input: InputOf<E>, name: string) =>
  attempt(() => handOver(endpoint, input, name));

export const saveFile = ({ id, version, name }: Pick<FileRecord, 'id' | 'version' | 'name'>) =>
  attempt(() => handOver(filesApi.download, { id, version }, name, `${id}-${version}`));
