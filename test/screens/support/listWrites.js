/** The writes to `collection` that the app has committed to a memory backend. */
export function listWrites(backend, collection) {
    return backend.commit.mock.calls
        .flatMap(([, writes]) => writes)
        .filter((write) => write.collection === collection);
}
