import { fileTransfer } from '../fileTransfer';
import { contentByPath, downloadFile, seedFile } from './fakeFileSystem';
import { installFakeXhr, type XhrEventName } from './fakeXhr';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));

const request = {
  url: 'https://siteround.example/media/a',
  headers: { Authorization: 'Bearer token' },
  path: 'media/a.jpg',
  mimeType: 'image/jpeg',
  timeoutMs: 5000,
};

describe('uploadFile', () => {
  function startUpload(eventName: XhrEventName) {
    const { xhr, append } = installFakeXhr(eventName);
    return { xhr, append, result: fileTransfer.uploadFile(request) };
  }

  it('sends the file as one part of an authorized PUT', () => {
    const { xhr, append } = startUpload('onload');

    expect(xhr.open).toHaveBeenCalledWith('PUT', request.url);
    expect(xhr.setRequestHeader).toHaveBeenCalledWith(
      'Authorization',
      'Bearer token',
    );
    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///documents/data/media/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it('resolves with the status and body of a refusal', async () => {
    expect(await startUpload('onload').result).toEqual({
      status: 403,
      body: 'refused',
    });
  });

  it.each([
    ['onerror', 'network error'],
    ['ontimeout', 'timed out after 5000 ms'],
  ] as const)('rejects after %s', async (eventName, message) => {
    await expect(startUpload(eventName).result).rejects.toThrow(message);
  });
});

describe('downloadFile', () => {
  function stubDownload(getResult: () => Promise<{ statusCode: number }>) {
    downloadFile.mockImplementationOnce(({ toFile }) => {
      seedFile(toFile, 'body');
      return { promise: getResult() };
    });
  }

  it.each([
    [200, ['/documents/data/media/a.jpg']],
    [404, []],
  ])(
    'after status %i leaves the files %j',
    async (statusCode, expectedPaths) => {
      stubDownload(async () => ({ statusCode }));

      expect(await fileTransfer.downloadFile(request)).toEqual({
        status: statusCode,
      });
      expect([...contentByPath.keys()]).toEqual(expectedPaths);
    },
  );

  it('leaves no file when the connection is lost', async () => {
    stubDownload(() => Promise.reject(new Error('unexpected end of stream')));

    await expect(fileTransfer.downloadFile(request)).rejects.toThrow(
      'end of stream',
    );
    expect(contentByPath.size).toBe(0);
  });
});
