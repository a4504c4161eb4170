import { fromBrowserFile, newShotName, type LocalFile } from './local-file';

const JUST_NOW_MS = 60_000;

// An iPhone's browser calls every shot `image.jpg`, so each would become a new version of the one before.
function fromPicker(file: File) {
  const isShot = file.name === 'image.jpg' && Date.now() - file.lastModified < JUST_NOW_MS;
  return { ...fromBrowserFile(file), ...(isShot && { name: newShotName() }) };
}

function openFileInput(attributes: Record<string, string>) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  return new Promise<LocalFile[]>((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(fromPicker));
      input.remove();
    };
    // Safari only reports a change for an input that is in the page.
    document.body.appendChild(input).click();
  });
}

/** A phone's browser opens the camera, and a PC the file picker. */
export const takePhoto = () => openFileInput({ accept: 'image/*', capture: 'environment', multiple: '' });

/** A phone's browser offers its camera and photos here by itself. */
export const pickFiles = (multiple: boolean) => openFileInput(multiple ? { multiple: '' } : {});
