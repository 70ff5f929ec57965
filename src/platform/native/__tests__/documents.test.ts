import { Linking, Platform } from 'react-native';
import type { ExternalDocument } from '../../documents';
import { createDocuments } from '../documents';
import { contentByPath, readStoredText, seedFile } from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { pick } = jest.requireMock('@react-native-documents/picker');

function launchWithDocument(operatingSystem: 'android' | 'ios', uri: string) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(uri);
  return new Promise<ExternalDocument>(createDocuments().watchOpenedDocuments);
}

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createDocuments().pickDocument()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('no activity'));

  await expect(createDocuments().pickDocument()).rejects.toThrow('no activity');
});

it('copies a picked document from its content URI on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  seedFile('content://files/7', 'address');
  pick.mockResolvedValue([
    { uri: 'content://files/7', name: 'a.csv', size: 7 },
  ]);

  const document = await createDocuments().pickDocument();

  expect(document).toMatchObject({ name: 'a.csv', sizeBytes: 7 });
  expect(readStoredText(await document!.copyToTemporaryFile())).toBe('address');
});

it.each([
  ['content://files/primary%3ADownload%2FMon.route-job', 'Mon.route-job'],
  ['content://mail/attachments/42?account=a.b', '42.route-job'],
])('names the document opened as %s', async (uri, name) => {
  expect(await launchWithDocument('android', uri)).toMatchObject({
    name,
    sizeBytes: null,
  });
});

it('moves an opened document out of the Inbox on iOS', async () => {
  seedFile('/Inbox/Day 1.route-job', 'zip');

  const document = await launchWithDocument(
    'ios',
    'file:///Inbox/Day%201.route-job',
  );

  expect(document).toMatchObject({ name: 'Day 1.route-job', sizeBytes: 3 });
  expect(readStoredText(await document.copyToTemporaryFile())).toBe('zip');
  expect(contentByPath.has('/Inbox/Day 1.route-job')).toBe(false);
});

it('rejects the copy of an opened document that cannot be read', async () => {
  const document = await launchWithDocument('ios', 'file:///Inbox/absent');

  await expect(document.copyToTemporaryFile()).rejects.toThrow('ENOENT');
});
