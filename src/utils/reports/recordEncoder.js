import { TZDate } from '@date-fns/tz';
import { listUnique } from '@rehal/functions/domain/arrays';
import { BYTE_ORDER_MARK, formatCsvRows } from '../csv';

const OTHER_FIELDS_COLUMN = 'otherFields';
const LEADING_COLUMNS = ['day', 'name', 'title', 'studentName', 'className', 'status'];
const LINE_END = '\r\n';

function toExportedFields(record, { timezone, namesByCollection }) {
    const fields = {};
    if ('classId' in record) fields.className = namesByCollection.classes.get(record.classId);
    if ('studentId' in record) fields.studentName = namesByCollection.students.get(record.studentId);
    for (const [field, value] of Object.entries(record)) {
        const isTimestamp = field.endsWith('At') && typeof value === 'number';
        fields[field] = isTimestamp ? new TZDate(value, timezone).toISOString() : value;
    }
    return fields;
}

function listColumns(rows) {
    const fieldNames = listUnique(rows.flatMap((fields) => Object.keys(fields))).sort();
    return listUnique([...LEADING_COLUMNS.filter((column) => fieldNames.includes(column)), ...fieldNames]);
}

function toCells(fields, columns) {
    const otherEntries = Object.entries(fields).filter(([field]) => !columns.includes(field));
    const otherFields = otherEntries.length > 0 ? Object.fromEntries(otherEntries) : null;
    return [...columns.map((column) => fields[column] ?? null), otherFields].map((value) =>
        typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
    );
}

/**
 * Returns a function from each page of records to the next part of one CSV file. The first page sets the
 * columns, so a field that first appears later goes into the last column, as JSON.
 */
export function createRecordEncoder(options) {
    let columns = null;
    return function encodeRecords(records) {
        const rows = records.map((record) => toExportedFields(record, options));
        const isFirstPage = columns === null;
        columns ??= listColumns(rows);
        const header = isFirstPage
            ? [BYTE_ORDER_MARK + formatCsvRows([[...columns, OTHER_FIELDS_COLUMN]])]
            : [];
        const body = formatCsvRows(rows.map((fields) => toCells(fields, columns)));
        return [...header, body].join(LINE_END) + LINE_END;
    };
}
