import { isArabic } from '../../i18n/i18n';

/** The text around an item's Arabic. An Arabic reader needs neither translation nor transliteration. */
export function describeItem(item) {
    if (isArabic()) return { title: item.arabicTitle, reference: item.arabicReference };
    const { title, reference, translation, transliteration } = item;
    return { title, reference, translation, transliteration };
}
