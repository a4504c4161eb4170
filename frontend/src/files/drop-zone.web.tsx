import { useState, type DragEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/icon';
import { layout } from '@/src/components/layout';
import { toastError } from '@/src/components/overlays/toasts';
import { Text } from '@/src/components/text';
import { corner, palette, tones } from '@/src/theme';
import { askAboutPictures } from './choose-files';
import { fromBrowserFile, type DropZoneProps, type LocalFile } from './local-file';
import { useStrings } from './strings';

const SYSTEM_LITTER = ['.DS_Store', 'Thumbs.db', 'desktop.ini'];

async function filesUnder(entry: FileSystemEntry, folders: string[]): Promise<LocalFile[]> {
  if (SYSTEM_LITTER.includes(entry.name)) return [];
  if (entry.isFile) {
    return [
      fromBrowserFile(
        await new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject)),
        folders,
      ),
    ];
  }

  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const found: LocalFile[] = [];
  // Each call gives at most a hundred entries.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return found;
    for (const child of batch) found.push(...(await filesUnder(child, [...folders, entry.name])));
  }
}

async function filesOf(item: DataTransferItem) {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return filesUnder(entry, []);
  const file = item.getAsFile();
  return file ? [fromBrowserFile(file)] : [];
}

export function DropZone({ onDrop, grow, children }: DropZoneProps) {
  const t = useStrings();
  const [isOver, setIsOver] = useState(false);

  function hover(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    event.stopPropagation();
    if (onDrop) setIsOver(true);
    else event.dataTransfer.dropEffect = 'none';
  }

  function drop(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    event.stopPropagation();
    setIsOver(false);
    Promise.all([...event.dataTransfer.items].map(filesOf))
      .then((groups) => askAboutPictures(groups.flat()))
      .then((files) => files.length > 0 && onDrop?.(files))
      .catch(toastError);
  }

  return (
    <div
      data-testid="drop-zone"
      onDragOver={hover}
      onDragLeave={() => setIsOver(false)}
      onDrop={drop}
      style={{
        position: 'relative',
        display: 'flex',
        flexDirection: 'column',
        minHeight: 0,
        flex: grow ? 1 : 'none',
      }}
    >
      {children}
      {isOver && (
        <View style={[StyleSheet.absoluteFill, layout.centered, styles.target]}>
          <Icon name="cloud-upload-outline" size={28} tone="green" />
          <Text variant="rowTitle">{t('dropHere')}</Text>
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  target: {
    pointerEvents: 'none',
    opacity: 0.95,
    borderRadius: corner.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.green.ink,
    backgroundColor: palette.picked,
  },
});
