import i18n from '../i18n/i18n';

const TOO_SMALL_KEYS = {
    string: 'validation.required',
    array: 'validation.chooseOne',
    number: 'validation.tooSmall',
};
const TOO_BIG_KEYS = {
    string: 'validation.tooLong',
    array: 'validation.tooMany',
    number: 'validation.tooLarge',
};

/** A zod issue as a sentence. A schema's own message is an i18n key. */
export function describeIssue({ code, origin, message, minimum, maximum }) {
    if (i18n.exists(message)) return i18n.t(message);
    if (code === 'too_small') return i18n.t(TOO_SMALL_KEYS[origin] ?? 'validation.invalid', { minimum });
    if (code === 'too_big') return i18n.t(TOO_BIG_KEYS[origin] ?? 'validation.invalid', { maximum });
    return i18n.t(code === 'invalid_type' ? 'validation.required' : 'validation.invalid');
}
