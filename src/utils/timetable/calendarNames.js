import { listWords } from '../imports/words.js';

// One language a line. A slash separates the spellings of one name.
const MONTH_NAMES = [
    'january february march april may june july august september october november december',
    'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    'januar/jänner februar märz/mrz/maerz april mai/maj juni juli august/augusti/avgust september oktober november dezember',
    'januari februari maart/mrt april mei juni juli augustus september oktober november december',
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
    'januar februar mart april maj juni juli august septembar oktobar novembar decembar',
    'январь/января февраль/февраля март/марта апрель/апреля май/мая июнь/июня июль/июля август/августа сентябрь/сентября октябрь/октября ноябрь/ноября декабрь/декабря',
    'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık',
    'januari februari mac/maret april mei jun julai ogos/agustus/agt september oktober november disember/desember',
    'يناير/جانفي فبراير/فيفري مارس أبريل/أفريل مايو/ماي يونيو/جوان يوليو/يوليوز/جويلية أغسطس/غشت/أوت سبتمبر/شتنبر أكتوبر نوفمبر/نونبر ديسمبر/دجنبر',
    'كانون-الثاني شباط آذار نيسان أيار حزيران تموز آب أيلول تشرين-الأول تشرين-الثاني كانون-الأول',
    'جنوری فروری مارچ اپریل مئی جون جولائی اگست ستمبر اکتوبر نومبر دسمبر',
];

const WEEKDAY_NAMES = [
    'monday tuesday wednesday/weds thursday friday/jumuah/jumah saturday sunday',
    'lundi mardi mercredi jeudi vendredi samedi dimanche',
    'montag dienstag mittwoch donnerstag freitag samstag sonntag',
    'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
    'måndag tisdag/tirsdag onsdag torsdag fredag lördag söndag',
    'lunes martes miércoles jueves viernes sábado domingo',
    'lunedì martedì mercoledì giovedì venerdì sabato domenica',
    'pazartesi/pzt salı çarşamba/çrş perşembe/prş cuma cumartesi/cmt pazar',
    'isnin/senin selasa rabu khamis/kamis jumaat sabtu ahad/minggu',
    'الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت الأحد',
];

/** listWords, with the two-word month names of the Levant joined into one. */
export function listDateWords(text) {
    return listWords(text)
        .join(' ')
        .replace(/(كانون|تشرين) /g, '$1')
        .split(' ')
        .filter(Boolean);
}

/** Maps each name, and each abbreviation of it, to the set of positions (from 1) that it can mean. */
function indexByPrefix(languages, minPrefixLength) {
    const numbersByPrefix = new Map();
    const names = languages.flatMap((language) =>
        language
            .split(' ')
            .flatMap((spellings, index) => listDateWords(spellings).map((name) => [name, index + 1])),
    );
    for (const [name, number] of names) {
        for (let length = Math.min(minPrefixLength, name.length); length <= name.length; length += 1) {
            const prefix = name.slice(0, length);
            numbersByPrefix.set(prefix, (numbersByPrefix.get(prefix) ?? new Set()).add(number));
        }
    }
    return numbersByPrefix;
}

const MONTHS_BY_PREFIX = indexByPrefix(MONTH_NAMES, 3);
const WEEKDAYS_BY_PREFIX = indexByPrefix(WEEKDAY_NAMES, 2);
const FULL_MONTH_NAMES = new Set(MONTH_NAMES.flatMap(listDateWords));

/** From 1 to 12, or null if the word names no month or several. */
export function getMonthNumber(word) {
    const numbers = MONTHS_BY_PREFIX.get(word);
    return numbers?.size === 1 ? [...numbers][0] : null;
}

export function isFullMonthName(word) {
    return FULL_MONTH_NAMES.has(word);
}

/** The ISO weekdays that the word can mean: "do" is Thursday in Dutch and Sunday in Spanish. */
export function listWeekdays(word) {
    return [...(WEEKDAYS_BY_PREFIX.get(word) ?? [])];
}
