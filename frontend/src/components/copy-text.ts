import { setStringAsync } from 'expo-clipboard';
import { common } from '@/src/i18n/common';
import { toast } from './overlays/toasts';

export async function copyText(text: string) {
  if (await setStringAsync(text)) toast(common('copied'));
  else toast(common('unexpected'), { tone: 'red' });
}
