import i18n from '../../i18n/i18n';

export function getColumnLabel({ heading, labelKey = 'imports.columns.numbered', index }) {
    return heading || i18n.t(labelKey, { number: index + 1 });
}
