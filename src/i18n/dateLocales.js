import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

// Not in the language bundles, where the helpers that locales share would join the first download.
export const DATE_LOCALES = { en: enGB, ar };
