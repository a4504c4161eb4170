import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import { printAsync } from 'expo-print';
import { openableUri } from './download';

// How iOS reports that its dialog was closed without printing.
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export async function sendToPrinter<E extends Endpoint>(endpoint: E, input: InputOf<E>, name: string) {
  try {
    await printAsync({ uri: await openableUri(endpoint, input, name) });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
}
