import type { FileService } from '../../../src/types/device';

const chooseFile = () =>
    new Promise<File | undefined>(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = () => resolve(input.files?.[0]);
        input.oncancel = () => resolve(undefined);
        input.click();
    });

export const previewFiles: FileService = {
    saveJson: async (name, text) => {
        const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        return true;
    },
    pickText: async maxBytes => {
        const file = await chooseFile();
        if (!file) {
            return { outcome: 'cancelled' };
        }
        return file.size > maxBytes ? { outcome: 'tooLarge' } : { outcome: 'read', text: await file.text() };
    },
};
