import { toLatinDigits } from '@rehal/functions/domain/text';

/** "+44 (0)7700 900123" is dialled without its bracketed trunk prefix. */
export function toPhoneUrl(phoneNumber) {
    const dialString = toLatinDigits(phoneNumber)
        .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
        .replace(/[^\d+]/g, '');
    return `tel:${dialString}`;
}
