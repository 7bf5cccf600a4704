import { groupBy } from '../arrays.js';
import { listWords } from './searchKeys.js';

/** Transliterations differ mostly in vowels, doubled letters and a final h: Muhammad and Mohamed. */
function toConsonantKey(word) {
    return word
        .replace(/(?!^)h$/, '')
        .replace(/^[aeiou]+/, 'a')
        .replace(/(?!^)[aeiouy]/g, '')
        .replace(/(\p{L})\1+/gu, '$1');
}

/** True if the first names agree and every other word of the shorter name is in the longer one. */
export function areNamesSimilar(firstName, secondName) {
    const wordLists = [listWords(firstName), listWords(secondName)];
    if (wordLists[0].join('') === wordLists[1].join('')) return true;
    const [shorterKeys, longerKeys] = wordLists
        .map((words) => words.map(toConsonantKey))
        .sort((first, second) => first.length - second.length);
    return shorterKeys[0] === longerKeys[0] && shorterKeys.every((key) => longerKeys.includes(key));
}

const getEndTime = (enrolment) => enrolment.leftAt ?? Infinity;

function joinOverlappingEnrolments(sortedEnrolments) {
    const joinedEnrolments = [];
    for (const enrolment of sortedEnrolments) {
        const previous = joinedEnrolments.at(-1);
        if (!previous || enrolment.joinedAt > getEndTime(previous)) joinedEnrolments.push({ ...enrolment });
        else if (getEndTime(enrolment) > getEndTime(previous)) previous.leftAt = enrolment.leftAt;
    }
    return joinedEnrolments;
}

export function mergeEnrolments(enrolments) {
    const sortedEnrolments = [...enrolments].sort((first, second) => first.joinedAt - second.joinedAt);
    const enrolmentsByClass = groupBy(sortedEnrolments, (enrolment) => enrolment.classId);
    return [...enrolmentsByClass.values()].flatMap(joinOverlappingEnrolments);
}

/** Returns both records after the merge. The source stays, because queued marks may still name it. */
export function mergeStudentRecords(source, target, now) {
    return [
        {
            ...source,
            status: 'removed',
            removedAt: now,
            mergedIntoId: target.id,
            holderId: null,
            guardianName: '',
            guardianPhone: '',
            enrolments: [],
            duplicateOfId: null,
            needsCleanup: true,
        },
        {
            ...target,
            holderId: target.holderId ?? source.holderId,
            guardianName: target.guardianName || source.guardianName,
            guardianPhone: target.guardianPhone || source.guardianPhone,
            enrolments: mergeEnrolments([...target.enrolments, ...source.enrolments]),
            duplicateOfId: target.duplicateOfId === source.id ? null : target.duplicateOfId,
        },
    ];
}
