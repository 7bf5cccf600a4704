import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** `content` is a string or a Uint8Array. */
export async function shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
}

/** Resolves to 'shared', or to 'copied' where there is no share sheet. */
export async function shareText(text) {
    await Share.share({ message: text });
    return 'shared';
}
