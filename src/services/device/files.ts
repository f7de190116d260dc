import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileService, PickedFile } from '../../types/device';

const { fs } = BlobUtil;

const EXPORTS = `${fs.dirs.CacheDir}/exports`;

// An export that was on offer when the app was killed would outlast a deletion or a sign-out.
fs.unlink(EXPORTS).catch(() => undefined);

const orIfCancelled =
    <Result>(result: Result) =>
    (error: unknown): Result => {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
            return result;
        }
        throw error;
    };

// iOS's share sheet includes "Save to Files". Android's does not, so it gets the system's save dialog.
const offer = async (uri: string, fileName: string): Promise<boolean> => {
    if (Platform.OS === 'ios') {
        return (await Share.share({ url: uri })).action === Share.sharedAction;
    }
    const [saved] = await saveDocuments({ sourceUris: [uri], fileName, mimeType: 'application/json' });
    if (saved.error) {
        throw new Error(saved.error);
    }
    return true;
};

const readText = async (path: string): Promise<string> => {
    const text: unknown = await fs.readFile(path, 'utf8');
    // On iOS, `readFile` resolves without a value if any byte is invalid UTF-8.
    if (typeof text !== 'string') {
        throw new Error(`The file at ${path} is not valid UTF-8.`);
    }
    return text;
};

const pickText = async (maxBytes: number): Promise<PickedFile> => {
    const [{ uri, size }] = await pick();
    if (size !== null && size > maxBytes) {
        return { outcome: 'tooLarge' };
    }
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory' });
    if (copy.status === 'error') {
        throw new Error(copy.copyError);
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
        // Some providers do not tell a file's size until it has been copied.
        const fits = (await fs.stat(path)).size <= maxBytes;
        return fits ? { outcome: 'read', text: await readText(path) } : { outcome: 'tooLarge' };
    } finally {
        await fs.unlink(path);
    }
};

export const files: FileService = {
    saveJson: async (name, text) => {
        const path = `${EXPORTS}/${name}`;
        await fs.writeFile(path, text, 'utf8');
        return offer(encodeURI(`file://${path}`), name)
            .catch(orIfCancelled(false))
            .finally(() => fs.unlink(path));
    },
    pickText: maxBytes => pickText(maxBytes).catch(orIfCancelled<PickedFile>({ outcome: 'cancelled' })),
};
