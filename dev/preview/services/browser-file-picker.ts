import type { FilePicker, PickedFile } from '@/src/device/file-picker';

import { toPickedFiles } from './temporary-files';

type FileInputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

function openFileInput(options: FileInputOptions): Promise<PickedFile[]> {
  // Without a recent gesture the browser ignores the click and fires no event.
  if (!navigator.userActivation.isActive) {
    return Promise.resolve([]);
  }
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...options });
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      resolve(toPickedFiles(input.files));
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async takePhoto() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    if (permission.state === 'denied') {
      return { status: 'denied' };
    }
    const files = await openFileInput({ accept: 'image/*', capture: 'environment' });
    return { status: 'granted', files };
  },
  pickPhotos: () => openFileInput({ accept: 'image/*', multiple: true }),
  pickFiles: () => openFileInput({ accept: '.pdf,.jpg,.jpeg,.png,.heic', multiple: true }),
  // A file input does not outlive its page.
  getPendingPhotos: () => [],
  deletePendingPhotos: () => undefined,
  reloadAppIfBlocked: () => Promise.resolve(),
};
