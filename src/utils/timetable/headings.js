import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { createTagger, listWords } from '../imports/words.js';
import { getMonthNumber, listDateWords } from './calendarNames.js';

// Case, accents, apostrophes and doubled letters are folded, so "Ishaa" and "'Ishā" are both "isha".
const getTag = createTagger({
    fajr: `fajr fajar fajir fajer fadjr fadjer fadschr fagr fejr fecr fazr fojr fojor fayr subh subuh sobh soubh
        shubuh subah sobeh sabahu zora dawn alfajiri subax morgengebet فجر صبح ফজর фаджр`,
    dhuhr: `dhuhr duhr dhur duhur dhuhur dhuhar dhohr dohr dhor dhohor dhouhr douhr thuhr thuhur zuhr zuhur zuhar
        zohr zohar zohor zoher zouhr dzuhur johr öğle öğlen podne dreka mittag mittagsgebet adhuhuri ظهر ظہر যোহর জোহর зухр`,
    asr: `asr asar aser asir ashar asor ikindi ikindija ikindia nachmittag nachmittagsgebet alasiri casar
        عصر আসর аср`,
    maghrib: `maghrib magrib maghreb magreb maghrb magrhib mughrib akşam akšam akshami abend abendgebet
        magharibi maqrib مغرب মাগরিব магриб`,
    isha: `isha ishah esha eshah icha ischa isya isyak isja ichae ishai yatsı jacija jacia nacht nachtgebet
        cisha عشاء ইশা এশা иша`,
    // These mean Fajr only in a timetable that has no column of that name, as in Turkey.
    fajrSubstitute: 'sabah imsak imsaku sehri sahri sehar sahur suhur suhoor sahoor إمساك سحور سحری',
    noon: 'noon midday zawal زوال',
    sunset: 'sunset iftar iftari berbuka sonnenuntergang coucher غروب إفطار',
    asrMethod: 'hanafi shafi shafii mithl mithal',
    otherTime: `sunrise sunup rise shuruq shuruk shurooq shurook shorooq shorouk shourouk shoroeq shouruq chourouk
        chourouq syuruk terbit güneş lindja izlazak sonnenaufgang zonsopgang zonsopkomst lever ishraq duha dhuha
        midnight tahajjud qiyam kıble شروق طلوع ضحى`,
    extraPrayer: 'jumuah jumua jumah juma jumat taraweeh tarawih جمعة تراويح',
    start: 'begins begin beginning start starts début بداية',
    adhan: 'adhan athan azan adzan ezan أذان',
    end: 'end ends ending',
    congregation: `jamah jamat jama jammat jemaah jamaah jt jam j iqamah iqama iqamat iqomah ikama ikamet iq
        congregation cemaat إقامة جماعة جماعت`,
    hijri: `hijri hijrah hijra hijriah hicri hégire lunar ah muharram safar rabi jumada jamadi rajab
        shaban shawwal dhul dhu zul zil hijjah هجري ذو محرم صفر ربيع جمادى رجب شعبان شوال`,
    // Hijri in a heading, but not in a title such as "Leeds Islamic Centre".
    islamic: 'islamic',
    ramadan: 'ramadan ramadhan ramazan ramzan roza رمضان',
    date: 'date datum tarikh tarih tanggal tgl fecha data dato gregorian miladi masihi تاريخ ميلادي дата',
    day: 'day dag tag jour hari gün día giorno dan يوم',
    month: 'month maand monat mois bulan ay mes mese شهر',
    year: 'year jaar jahr année tahun yıl año سنة',
});

const TIME_TAGS = [
    ...PRAYERS,
    'fajrSubstitute',
    'noon',
    'sunset',
    'otherTime',
    'extraPrayer',
    'congregation',
];
const QUALIFIER_TAGS = ['start', 'adhan', 'congregation', 'asrMethod'];
const SUBSTITUTE_TAGS = { fajr: 'fajrSubstitute', dhuhr: 'noon', maghrib: 'sunset' };

// Database exports join words without a separator, as in "fajriqamah".
const JOINED_SUFFIX_PATTERN = /(begin|start|iqam|jama|time)/gi;

// "Fast" alone numbers the days of Ramadan, whereas "Fast begins" is a time.
const FAST_NUMBER_PATTERN = /^fasts?( no\.?| #| day)?$/i;

const listHeadingWords = (heading) => listWords(heading.replace(JOINED_SUFFIX_PATTERN, ' $1'));
const getWordTag = (word) => getTag(word) ?? getTag(word.replace(/^[ae]l(?=...)/, ''));

export function getHeadingTags(heading) {
    return new Set(listHeadingWords(heading).map(getWordTag).filter(Boolean));
}

function hasAnyTag(heading, tags) {
    const headingTags = getHeadingTags(heading);
    return tags.some((tag) => headingTags.has(tag));
}

export const isPrayerHeading = (heading) => hasAnyTag(heading, PRAYERS);
export const isTimeHeading = (heading) => hasAnyTag(heading, TIME_TAGS);
export const isQualifierHeading = (heading) => hasAnyTag(heading, QUALIFIER_TAGS);
export const isDateHeading = (heading) => hasAnyTag(heading, ['date', 'day']);
export const isHijriTitle = (title) => hasAnyTag(title, ['hijri', 'ramadan']);
export const isHijriHeading = (heading) =>
    hasAnyTag(heading, ['hijri', 'ramadan', 'islamic']) || FAST_NUMBER_PATTERN.test(heading);
export const isMonthHeading = (heading) => getMonthNumber(listDateWords(heading)[0]) !== null;

/** Whether a row's first cell says only "Jama'ah" or "Iqamah times". A lone "J" may be the weekday jeudi. */
export function isCongregationLabel(cell) {
    const words = listHeadingWords(cell).filter((word) => !word.startsWith('time'));
    return words.length === 1 && words[0].length > 1 && getWordTag(words[0]) === 'congregation';
}

/** Identifies a column across repeated headers, which may respell a prayer or name each month above its days. */
export function getHeadingKey(heading) {
    if (!isTimeHeading(heading) && isHijriHeading(heading)) return 'hijri';
    if (!isTimeHeading(heading) && isMonthHeading(heading)) return 'month name';
    return listHeadingWords(heading)
        .map((word) => (PRAYERS.includes(getWordTag(word)) ? getWordTag(word) : word))
        .join(' ');
}

/**
 * How a heading relates to `prayer`: 'start' ("Maghrib begins"), 'named' ("Maghrib"), 'shared'
 * ("Iftar/Maghrib"), 'substitute' ("Sunset"), 'congregation', or null if it does not.
 */
export function getPrayerRelation(heading, prayer) {
    const tags = getHeadingTags(heading);
    const isNamed =
        tags.has(prayer) || (prayer === 'asr' && tags.has('asrMethod') && !isPrayerHeading(heading));
    const isSubstitute = tags.has(SUBSTITUTE_TAGS[prayer]);
    if (!isNamed && !isSubstitute) return null;
    if (tags.has('otherTime') || (tags.has('end') && !isSubstitute)) return null;
    if (tags.has('congregation')) return 'congregation';
    if (!isNamed) return 'substitute';
    if (isSubstitute || tags.has('extraPrayer')) return 'shared';
    return tags.has('start') ? 'start' : 'named';
}
