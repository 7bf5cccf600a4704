import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { FILE_MAX_BYTES } from '../../utils/imports/importErrors';
import { pickFile } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile(size) {
    const cachedFile = { size, bytes: jest.fn(async () => Uint8Array.of(65)), delete: jest.fn() };
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ name: 'pupils.csv', uri: 'file:///cache/1' }],
    });
    File.mockReturnValue(cachedFile);
    return cachedFile;
}

test('pickFile resolves to the name and bytes', async () => {
    mockPickedFile(1);
    expect(await pickFile()).toEqual({ name: 'pupils.csv', bytes: Uint8Array.of(65) });
});

test('pickFile deletes the cached copy', async () => {
    const cachedFile = mockPickedFile(1);
    await pickFile();
    expect(cachedFile.delete).toHaveBeenCalled();
});

test('pickFile refuses a file over 2 MB without reading it', async () => {
    const cachedFile = mockPickedFile(FILE_MAX_BYTES + 1);
    await expect(pickFile()).rejects.toMatchObject({ details: { reason: 'imports.errors.tooLarge' } });
    expect(cachedFile.bytes).not.toHaveBeenCalled();
});

test('pickFile resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
});
