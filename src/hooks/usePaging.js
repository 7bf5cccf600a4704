import { useState } from 'react';

/** A query `limit` that grows by `pageSize`. */
export function usePageLimit(pageSize) {
    const [limit, setLimit] = useState(pageSize);
    return { limit, showMore: () => setLimit(limit + pageSize) };
}

/** Keeps a data hook's last `data` while a larger page loads. A new `listKey` discards it. */
export function useRetainedData(result, listKey = null) {
    const [retained, setRetained] = useState({ listKey, data: result.data });
    if (result.data !== undefined && result.data !== retained.data)
        setRetained({ listKey, data: result.data });
    return { ...result, data: result.data ?? (retained.listKey === listKey ? retained.data : undefined) };
}
