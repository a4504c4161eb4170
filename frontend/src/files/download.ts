import { toRequest, type Endpoint, type InputOf } from '@pabal/contract/core/endpoint';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { hasStatus } from '@/src/api/api-error';
import { bearerHeader, checkDownload } from '@/src/api/client';
import { apiUrl } from '@/src/api/server-url';
import { onSignOut, signIn } from '@/src/api/session';
import { toast } from '@/src/components/overlays/toasts';
import { currentLanguage } from '@/src/i18n';
import { newId } from '@/src/utils/new-id';
import { translate } from './strings';

// File systems allow 255 bytes, and a Hangul letter takes three.
const MAX_NAME_LETTERS = 80;

// Android's expo-file-system throws on a path with one of `[]|^`, its share sheet guesses the type from the name as
// if it were a URL, where `#` ends it, and iOS's PDF view decodes `%` twice.
const nameOnDevice = (name: string) =>
  [...name]
    .slice(-MAX_NAME_LETTERS)
    .join('')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[|^#%]/g, '_');

const downloads = (...path: string[]) => new Directory(Paths.cache, 'downloads', ...path);

onSignOut(() => downloads().exists && downloads().delete());

/**
 * An address that a viewer, a printer or the share sheet can open. Content that never changes gives a
 * `cacheKey`; its copy is used while the server still allows it, or cannot be reached.
 */
export async function openableUri<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  name: string,
  cacheKey = newId(),
) {
  const folder = downloads(signIn.get()?.member.id ?? '', cacheKey);
  const file = new File(folder, nameOnDevice(name));
  try {
    await checkDownload(endpoint, input);
  } catch (error) {
    if (file.exists && hasStatus(error, 403, 404)) folder.delete();
    if (!file.exists || !hasStatus(error, 0)) throw error;
  }
  if (file.exists) return file.uri;

  folder.create({ intermediates: true, idempotent: true });
  const headers = { ...bearerHeader(), 'Accept-Language': currentLanguage() };
  // Android leaves a partial file when a download fails, so only a whole one takes the real name.
  const whole = await File.downloadFileAsync(
    apiUrl + toRequest(endpoint, input).url,
    new File(folder, newId()),
    { headers },
  );
  await whole.move(file, { overwrite: true });
  return file.uri;
}

/** Downloads, then opens the share sheet. */
export async function handOver<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  name: string,
  cacheKey?: string,
) {
  toast(translate('downloading', { name }), { tone: 'blue' });
  await shareAsync(await openableUri(endpoint, input, name, cacheKey), { dialogTitle: name });
}
