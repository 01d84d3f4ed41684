import { assertImportSize, PHOTO_SIZE_PIXELS } from '@muselet/domain';
import type { PickedFile } from '@muselet/mobile/src/services/services';

function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function getBase64(dataUrl: string): string {
  return dataUrl.split(',')[1] ?? '';
}

export async function pickBrowserSpreadsheet(): Promise<PickedFile | null> {
  const file = await pickFile('');
  if (file === null) return null;
  assertImportSize(file.size);
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () =>
      resolve({ name: file.name, base64: getBase64(reader.result as string) }),
    );
    reader.readAsDataURL(file);
  });
}

export async function pickBrowserPhoto(): Promise<string | null> {
  const file = await pickFile('image/*');
  if (file === null) return null;
  const image = await createImageBitmap(file);
  const scale = PHOTO_SIZE_PIXELS / Math.max(image.width, image.height);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return getBase64(canvas.toDataURL('image/jpeg', 0.7));
}
