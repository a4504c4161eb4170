import type { IconName } from '@/src/components/icon';
import type { Tone } from '@/src/theme';

const kinds: [ending: RegExp, icon: IconName, tone: Tone][] = [
  [/\.pdf$/i, 'document-text-outline', 'red'],
  [/\.(hwpx?|docx?|txt)$/i, 'document-text-outline', 'blue'],
  [/\.(xlsx?|csv)$/i, 'grid-outline', 'green'],
  [/\.pptx?$/i, 'easel-outline', 'amber'],
  [/\.(jpe?g|png|gif|webp|tiff?|heic)$/i, 'image-outline', 'green'],
  [/\.(zip|7z|egg|rar)$/i, 'archive-outline', 'amber'],
  [/\.(dwg|dxf|stp|step)$/i, 'construct-outline', 'blue'],
];

/** A row's `icon` and `tone` for a file name. */
export function fileIcon(name: string) {
  const [, icon = 'document-outline', tone = 'grey'] = kinds.find(([ending]) => ending.test(name)) ?? [];
  return { icon, tone };
}
