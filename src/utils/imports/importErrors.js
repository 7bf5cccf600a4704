// The readers also run in plain Node, so they name their messages by i18n key and never import i18n.
const FILE_MAX_MEGABYTES = 2;

export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;
export const COLUMN_MAX_COUNT = 250;

/** A whole file that cannot be imported. `reason` is the i18n key of the sentence shown. */
export class ImportError extends Error {
    constructor(message, reason, values = {}) {
        super(message);
        this.details = { reason, values };
    }
}

export function assertFileSize(byteCount) {
    if (byteCount <= FILE_MAX_BYTES) return;
    throw new ImportError(`byteCount ${byteCount} exceeds ${FILE_MAX_BYTES}`, 'imports.errors.tooLarge', {
        maximum: FILE_MAX_MEGABYTES,
    });
}

export function assertColumnCount(columnCount) {
    if (columnCount <= COLUMN_MAX_COUNT) return;
    throw new ImportError(
        `columnCount ${columnCount} exceeds ${COLUMN_MAX_COUNT}`,
        'imports.errors.tooManyColumns',
        { maximum: COLUMN_MAX_COUNT },
    );
}
