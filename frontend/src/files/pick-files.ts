import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { showMenu } from '@/src/components/overlays/prompts';
import { toast } from '@/src/components/overlays/toasts';
import { contentAt } from './device-files';
import { newShotName, type LocalFile } from './local-file';
import { translate } from './strings';

const describe = async (uri: string, name: string, mime = 'application/octet-stream') => ({
  name,
  mime,
  ...(await contentAt(uri)),
});

async function pickDocuments(multiple: boolean) {
  const { assets } = await getDocumentAsync({ multiple });
  return Promise.all((assets ?? []).map(({ uri, name, mimeType }) => describe(uri, name, mimeType)));
}

function describePictures({ assets }: ImagePickerResult, name?: string) {
  return Promise.all(
    (assets ?? []).map(({ uri, fileName, mimeType = 'image/jpeg' }) =>
      describe(uri, name ?? fileName ?? uri.slice(uri.lastIndexOf('/') + 1), mimeType),
    ),
  );
}

const pickPhotos = async (multiple: boolean) =>
  describePictures(
    await launchImageLibraryAsync({
      quality: 1,
      allowsMultipleSelection: multiple,
      // An iPhone would otherwise hand over HEIC, which is never compressed and which few PCs open.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );

async function shootIfAllowed() {
  if (!(await requestCameraPermissionsAsync()).granted) return undefined;
  try {
    return await launchCameraAsync({ quality: 1 });
  } catch (error) {
    // Up to Android 9, the camera asks for storage too as it opens.
    if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  }
}

/** One shot. When the camera is denied, the file picker opens instead. */
export async function takePhoto(): Promise<LocalFile[]> {
  const shot = await shootIfAllowed();
  if (shot) return describePictures(shot, newShotName());
  toast(translate('cameraDenied'), { tone: 'amber' });
  return pickDocuments(true);
}

export async function pickFiles(multiple: boolean): Promise<LocalFile[]> {
  const picked = await showMenu(translate('addFiles'), [
    { label: translate('camera'), icon: 'camera-outline', onPress: takePhoto },
    { label: translate('photos'), icon: 'images-outline', onPress: () => pickPhotos(multiple) },
    { label: translate('files'), icon: 'document-outline', onPress: () => pickDocuments(multiple) },
  ]);
  return ((picked ?? []) as LocalFile[]).slice(0, multiple ? undefined : 1);
}
