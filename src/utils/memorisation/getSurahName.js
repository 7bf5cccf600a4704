import { getSurah } from '@rehal/functions/domain/memorisation/quran';
import { isArabic } from '../../i18n/i18n';

/** The name of the surah with the number `surah`, in the script of the active language. */
export function getSurahName(surah) {
    const { name, arabicName } = getSurah(surah);
    return isArabic() ? arabicName : name;
}
