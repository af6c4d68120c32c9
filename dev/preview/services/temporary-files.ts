import type { PickedFile } from '@/src/device/file-picker';

// Object URLs act as the cache directory, which a reload empties.
const fileNameByUri = new Map<string, string>();

export function createTemporaryUri(content: Blob, fileName: string): string {
  const uri = URL.createObjectURL(content);
  fileNameByUri.set(uri, fileName);
  return uri;
}

export function getTemporaryFileName(uri: string): string | undefined {
  return fileNameByUri.get(uri);
}

export function deleteTemporaryFiles(): void {
  for (const uri of fileNameByUri.keys()) {
    URL.revokeObjectURL(uri);
  }
  fileNameByUri.clear();
}

export function toPickedFiles(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({
    uri: createTemporaryUri(file, file.name),
    name: file.name,
  }));
}

export async function fetchBlob(url: string, headers?: HeadersInit): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}
