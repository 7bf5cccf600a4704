import { createTagger, listWords } from '../imports/words.js';

const getTag = createTagger({
    name: 'name names fullname nom naam nama nombre nome isim ad adı ime اسم أسماء نام নাম',
    first: 'first firstname forename forenames given prénom vorname voornaam أول',
    last: 'last lastname surname family famille nachname familienname achternaam soyad soyadı apellido apellidos cognome prezime عائلة لقب أخير',
    pupil: `pupil pupils student students child childs children learner learners élève lélève enfant schüler schülers kind kindes leerling
        öğrenci öğrencinin murid pelajar siswa santri alumno طالب طالبة طلاب تلميذ`,
    class: 'class classes group halaqa halaqah halqa classe groupe klasse gruppe klas groep sınıf sınıfı kelas clase grupo razred صف فصل حلقة مجموعة کلاس جماعت',
    level: 'level grade form course niveau مستوى',
    section: 'section sec division div şube شعبة',
    guardian: `guardian guardians parent parents carer carers father fathers mother mothers père mère eltern vater mutter ouder veli
        velisi penjaga wali bapa ibu ayah ولي والد أب أم`,
    phone: `phone telephone tel mobile mob cell cellphone whatsapp telefon telefonu telefonnummer telefoon telefoonnummer
        telepon teléfono mobiel handy portable gsm cep hp هاتف جوال موبايل تلفون فون`,
    contact: 'contact contacts تواصل',
    emergency: 'emergency',
    unrelated:
        'teacher teachers ustadh doctor gp email mail address id code date time fee fees occupation relationship signature consent previous ethnic blood معلم',
    filler: 'full legal complete complet penuh lengkap and or of the in english what is your de du des van i كامل ثلاثي رباعي',
});

export const NAME_KINDS = ['name', 'firstName', 'lastName'];

function getNameKind(tags) {
    if (tags.has('first')) return tags.has('last') ? 'name' : 'firstName';
    if (tags.has('last')) return 'lastName';
    return tags.has('name') || tags.has('pupil') ? 'name' : null;
}

/** Text in brackets counts only for whose column it is, as in "Name (parent)". An unknown word is null. */
function getHeadingTags(heading) {
    const tags = new Set(listWords(heading.replace(/\(.*?\)/g, '')).map(getTag));
    const bracketText = heading.match(/\((.*?)\)/)?.[1];
    const bracketTag = bracketText && getTag(listWords(bracketText)[0]);
    return ['pupil', 'guardian'].includes(bracketTag) ? tags.add(bracketTag) : tags;
}

export const hasUnknownWord = (heading) => getHeadingTags(heading).has(null);
export const isEmergencyHeading = (heading) => getHeadingTags(heading).has('emergency');

/** Whether the column is about the pupil, as with "Child's name" or "Student mobile". */
export function isPupilHeading(heading) {
    const tags = getHeadingTags(heading);
    return tags.has('pupil') && !tags.has('guardian');
}

/**
 * One of NAME_KINDS, 'class', 'level', 'section', 'guardian', 'guardianLastName', 'phone', 'emergencyPhone',
 * 'contact' (a name or a number, which its cells decide), or null.
 */
export function getHeadingKind(heading) {
    const tags = getHeadingTags(heading);
    if (tags.has('unrelated')) return null;
    if (tags.has('phone')) return tags.has('emergency') ? 'emergencyPhone' : 'phone';
    if (tags.has('contact')) return 'contact';
    if (tags.has('guardian')) return getNameKind(tags) === 'lastName' ? 'guardianLastName' : 'guardian';
    if (tags.has('class')) return 'class';
    if (tags.has('level')) return 'level';
    if (tags.has('section')) return 'section';
    // An unknown word, as in "School name" or "Middle name", means that this is not the pupil's name.
    return tags.has(null) ? null : getNameKind(tags);
}
