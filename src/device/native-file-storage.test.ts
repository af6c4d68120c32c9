import { createHash, randomUUID } from 'node:crypto';

import * as Crypto from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { StorageFullError } from './file-storage';
import { nativeFileStorage as storage } from './native-file-storage';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
  randomUUID: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const DOWNLOAD = {
  url: 'https://api.paperbark.test/page',
  headers: { Authorization: 'Bearer token' },
  fileName: 'invoice.pdf',
};

function writeCacheFile(content: string, path = 'ImagePicker/photo.jpg') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function readDocument(path: string) {
  return new File(Paths.document, path).textSync();
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(Crypto.randomUUID).mockImplementation(randomUUID);
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('copyFile', () => {
  it('keeps the copy after the cache is cleared', async () => {
    await storage.copyFile(writeCacheFile('receipt').uri, 'user/job/0.jpg');

    await storage.clearCache();

    expect(readDocument('user/job/0.jpg')).toBe('receipt');
  });

  it('replaces an existing destination', async () => {
    await storage.copyFile(writeCacheFile('first').uri, 'job/0.jpg');

    await storage.copyFile(writeCacheFile('second').uri, 'job/0.jpg');

    expect(readDocument('job/0.jpg')).toBe('second');
  });

  it('rejects with StorageFullError when the disk is full', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1024);

    const copy = storage.copyFile(writeCacheFile('receipt').uri, 'job/0.jpg');

    await expect(copy).rejects.toThrow(StorageFullError);
  });

  it('keeps the earlier content when the copy fails midway', async () => {
    await storage.copyFile(writeCacheFile('first').uri, 'job/0.jpg');
    jest.spyOn(File.prototype, 'copy').mockImplementation((destination) => {
      new File(destination.uri).write('sec');
      return Promise.reject(new Error('I/O error'));
    });

    const copy = storage.copyFile(writeCacheFile('second').uri, 'job/0.jpg');

    await expect(copy).rejects.toThrow('I/O error');
    expect(readDocument('job/0.jpg')).toBe('first');
  });
});

describe('paths', () => {
  it('resolves a path against the document directory', async () => {
    await storage.copyFile(writeCacheFile('receipt').uri, 'job/0.jpg');

    expect(await storage.getFileUri('job/0.jpg')).toBe(`${Paths.document.uri}job/0.jpg`);
  });

  it('lists the files of a directory without its subdirectories', async () => {
    await storage.copyFile(writeCacheFile('receipt').uri, 'user/0.jpg');
    new Directory(Paths.document, 'user/job').create();

    expect(await storage.listFiles('user')).toEqual(['user/0.jpg']);
  });

  it('lists no files for a missing directory', async () => {
    expect(await storage.listFiles('missing')).toEqual([]);
  });

  it('deletes a directory with its files', async () => {
    await storage.copyFile(writeCacheFile('receipt').uri, 'user/job/0.jpg');

    await storage.deleteDirectory('user');

    expect(await storage.getFileUri('user/job/0.jpg')).toBeNull();
  });

  it.each(['deleteFile', 'deleteDirectory'] as const)(
    '%s accepts a missing path',
    async (method) => {
      await expect(storage[method]('missing')).resolves.toBeUndefined();
    },
  );
});

describe('content', () => {
  it('rejects the size of a missing file instead of reporting it as empty', async () => {
    await expect(storage.getFileSize(`${Paths.cache.uri}missing`)).rejects.toThrow(
      'No file exists',
    );
  });

  it('reads only the first bytes', async () => {
    const bytes = await storage.readFirstBytes(writeCacheFile('%PDF-1.7').uri, 4);

    expect(Buffer.from(bytes).toString()).toBe('%PDF');
  });

  it('formats the SHA-256 digest with leading zeros', async () => {
    jest.mocked(Crypto.digest).mockImplementation((algorithm, data) =>
      Promise.resolve(
        Uint8Array.from(
          createHash(algorithm)
            .update(data as Uint8Array)
            .digest(),
        ).buffer,
      ),
    );

    const digest = await storage.computeSha256(writeCacheFile('abc').uri);

    expect(digest).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  });

  it('appends a named multipart file part', async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append').mockImplementation();

    await storage.appendFormFile(formData, 'file', {
      uri: 'file:///0.pdf',
      mimeType: 'application/pdf',
    });

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///0.pdf',
      type: 'application/pdf',
      name: 'page',
    });
  });
});

describe('cache', () => {
  it('keeps accents, CJK characters, # and % in the name of a copy', async () => {
    const uri = await storage.copyToCache(writeCacheFile('receipt').uri, 'Café 发票 #1 100%.pdf');

    expect(new File(uri).name).toBe('Café 发票 #1 100%.pdf');
  });

  it('keeps two copies with the same name apart', async () => {
    const firstUri = await storage.copyToCache(writeCacheFile('first').uri, 'invoice.pdf');

    await storage.copyToCache(writeCacheFile('second').uri, 'invoice.pdf');

    expect(new File(firstUri).textSync()).toBe('first');
  });

  it('sends the headers with a download', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await storage.downloadToCache(DOWNLOAD);

    expect(download).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
      headers: DOWNLOAD.headers,
    });
  });

  it('deletes downloads when cleared', async () => {
    const uri = await storage.downloadToCache(DOWNLOAD);

    await storage.clearCache();

    expect(new File(uri).exists).toBe(false);
  });

  it('keeps a pending camera photo when cleared', async () => {
    const pendingPhoto = writeCacheFile('receipt', 'ImagePicker/photo.jpg');

    await storage.clearCache();

    expect(pendingPhoto.exists).toBe(true);
  });

  it('deletes cached thumbnails when cleared', async () => {
    await storage.clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('keeps a pending incoming share when cleared', async () => {
    const incomingFile = writeCacheFile('invoice', 'expo-sharing/1/invoice.pdf');

    await storage.clearCache();

    expect(incomingFile.exists).toBe(true);
  });
});
