import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { CONTENT_TYPES, MAX_IMPORT_BYTES } from '@muselet/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './fileSharing';
import { nativePhotoStorage } from './photoStorage';
import { pickSpreadsheet } from './pickSpreadsheet';
import { nativePrinter } from './printer';

// expo-file-system runs on its published in-memory mock.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const TICKET = {
  language: 'en',
  name: 'Receipt',
  title: 'La Cave',
  subtitleLines: [],
  sections: [],
  footerLines: [],
};

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => ({ uri: writeCacheFile('print.pdf', '%PDF').uri }));
});

describe('printer', () => {
  it('prints a PDF that is 80 mm wide at any system font size', async () => {
    expect(await nativePrinter.print(TICKET)).toBe(true);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 227, textZoom: 100 }));
    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///mock/cache/print.pdf' });
  });

  it('resolves to false when the iOS dialog is dismissed', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    expect(await nativePrinter.print(TICKET)).toBe(false);
  });

  it('reports any other error as print_failed', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(nativePrinter.print(TICKET)).rejects.toMatchObject({ code: 'print_failed' });
  });
});

describe('file sharing', () => {
  const fileSharing = createFileSharing('https://api.example.com/');
  const downloadAsync = jest.fn();
  const createDownloadTask = jest.spyOn(File, 'createDownloadTask').mockReturnValue({ downloadAsync });
  const headers = { Authorization: 'Bearer token' };

  function shareExport(signal = new AbortController().signal) {
    const download = { path: '/exports/vat', fileName: 'vat.xlsx', fileType: 'xlsx', onProgress: jest.fn() };
    return fileSharing.shareDownload({ ...download, headers, signal });
  }

  it('shares a ticket under its file name, replacing an earlier copy', async () => {
    const file = writeCacheFile('z-1.pdf', 'earlier');

    await fileSharing.shareTicket(TICKET, 'z-1.pdf');

    expect(await file.text()).toBe('%PDF');
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  });

  it('downloads in the foreground with the credentials, then shares a file URI', async () => {
    downloadAsync.mockResolvedValueOnce({});

    await shareExport();

    expect(createDownloadTask).toHaveBeenCalledWith(
      'https://api.example.com/exports/vat',
      expect.any(File),
      expect.objectContaining({ headers, sessionType: 'foreground' }),
    );
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///mock/cache/vat.xlsx',
      expect.objectContaining({ mimeType: CONTENT_TYPES.xlsx }),
    );
  });

  it.each([
    ['Unable to download a file: server returned HTTP 401', 'unauthorized'],
    ['Unable to download a file: HTTP 403', 'forbidden'],
    ['Unable to download a file: HTTP 500', 'internal_error'],
    ['Unable to download a file: timeout', 'unreachable'],
  ])('reports "%s" as %s', async (message, code) => {
    downloadAsync.mockRejectedValueOnce(new Error(message));

    await expect(shareExport()).rejects.toMatchObject({ code });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects on abort even if the native task never settles', async () => {
    downloadAsync.mockReturnValueOnce(new Promise(jest.fn()));
    const controller = new AbortController();
    const sharing = shareExport(controller.signal);

    controller.abort();

    await expect(sharing).rejects.toThrow('aborted');
  });
});

describe('spreadsheet picker', () => {
  function pickFile({ uri }) {
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'vins.csv' }] });
    return pickSpreadsheet();
  }

  it('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await pickSpreadsheet()).toBeNull();
  });

  it('returns the bytes unchanged and deletes its copy', async () => {
    const file = writeCacheFile('copy.csv', Uint8Array.of(0x52, 0x6f, 0x73, 0xe9));

    expect(await pickFile(file)).toEqual({ name: 'vins.csv', base64: 'Um9z6Q==' });
    expect(file.exists).toBe(false);
  });

  it('refuses a file above the size limit and deletes its copy', async () => {
    const file = writeCacheFile('copy.csv', new Uint8Array(MAX_IMPORT_BYTES + 1));

    await expect(pickFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.exists).toBe(false);
  });
});

describe('photo storage', () => {
  const photo = { id: 'photo-1', base64: '/9j/4AAQ' };

  it('stores the decoded bytes in the directory of one shop', async () => {
    const uri = await nativePhotoStorage.write('shop-1', photo);

    expect(await new File(uri).base64()).toBe(photo.base64);
    expect(await nativePhotoStorage.listUris('shop-1')).toEqual(new Map([[photo.id, uri]]));
    expect(await nativePhotoStorage.listUris('shop-2')).toEqual(new Map());
  });

  it('removes the other photos when one is already missing', async () => {
    await nativePhotoStorage.write('shop-3', photo);

    await nativePhotoStorage.remove('shop-3', ['missing', photo.id]);

    expect(await nativePhotoStorage.listUris('shop-3')).toEqual(new Map());
  });
});
