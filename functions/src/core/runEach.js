/** Runs `callback` for each item in turn. A failure does not stop the rest; all are thrown at the end. */
export async function runEach(items, callback) {
    const errors = [];
    for (const item of items) {
        try {
            await callback(item);
        } catch (error) {
            errors.push(error);
        }
    }
    if (errors.length > 0) {
        throw new AggregateError(
            errors,
            `${errors.length} of ${items.length} items failed: ${errors[0].message}`,
        );
    }
}
