/** `reason` is an i18n key. `row` is the table row that the message is about, if there is one. */
export function createMessage(reason, values = {}, row = null) {
    return { reason, values, line: row?.line ?? null, sheet: row?.sheet ?? null };
}

/** The message as a sentence, after its line number. A value named `day` is formatted as a date. */
export function describeMessage({ reason, values, line, sheet }, { t, formatDay }) {
    const cause = t(reason, values.day ? { ...values, day: formatDay(values.day, 'withYear') } : values);
    if (line === null) return cause;
    return t(sheet === null ? 'imports.atLine' : 'imports.atSheetLine', { line, sheet, cause });
}

/**
 * Something that the file does not settle. The answer is passed back to the reader as `choices[choiceName]`.
 * Each option is { value, reason }, or { value, column } for one of the file's columns.
 */
export function createQuestion(choiceName, message, options = []) {
    return { choiceName, message, options };
}

export function createColumnConfirmation() {
    return createQuestion('areColumnsConfirmed', createMessage('imports.questions.guessedColumns'), [
        { value: true, reason: 'imports.questions.columnsAreRight' },
    ]);
}
