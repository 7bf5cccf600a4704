import { getRandomBytes } from 'expo-crypto';
import { createSortableId } from '../utils/sortableId';

const RANDOM_BYTE_COUNT = 6;

export function createId() {
    const hexBytes = Array.from(getRandomBytes(RANDOM_BYTE_COUNT), (byte) =>
        byte.toString(16).padStart(2, '0'),
    );
    return createSortableId(hexBytes.join(''));
}
