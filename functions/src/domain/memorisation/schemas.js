import { z } from 'zod';
import { idSchema, requestIdSchema } from '../schemas.js';
import { GRADES, HEARING_KINDS } from './hearings.js';
import { getSurah, JUZ_NUMBERS, SURAH_COUNT, SURAH_MAX_VERSE_COUNT } from './quran.js';

export const COMMENT_MAX_LENGTH = 300;

const surahSchema = z.number().int().min(1).max(SURAH_COUNT);
const verseSchema = z.number().int().min(1);
const versesSchema = z.array(verseSchema).max(SURAH_MAX_VERSE_COUNT);

const isInSurah = (surah, verse) => verse <= (getSurah(surah)?.verseCount ?? 0);

export const passageSchema = z
    .object({ surah: surahSchema, fromVerse: verseSchema, toVerse: verseSchema })
    .refine(({ surah, toVerse }) => isInSurah(surah, toVerse), {
        path: ['toVerse'],
        message: 'memorisation.validation.verseOutsideSurah',
    })
    .refine(({ fromVerse, toVerse }) => fromVerse <= toVerse, {
        path: ['fromVerse'],
        message: 'memorisation.validation.verseOrder',
    });

const hearingFields = {
    studentId: idSchema,
    classId: idSchema.nullish(),
    comment: z.string().trim().max(COMMENT_MAX_LENGTH).nullish(),
    requestId: requestIdSchema,
};

export const verifyVerseSchema = z
    .object({
        ...hearingFields,
        surah: surahSchema,
        verses: versesSchema,
        returnedVerses: versesSchema.default([]),
    })
    .refine(({ verses, returnedVerses }) => verses.length + returnedVerses.length > 0, {
        path: ['verses'],
        message: 'validation.chooseOne',
    })
    .refine(
        ({ surah, verses, returnedVerses }) =>
            [...verses, ...returnedVerses].every((verse) => isInSurah(surah, verse)),
        {
            path: ['verses'],
            message: 'memorisation.validation.verseOutsideSurah',
        },
    )
    .refine(({ verses, returnedVerses }) => !returnedVerses.some((verse) => verses.includes(verse)), {
        path: ['returnedVerses'],
        message: 'memorisation.validation.verifiedAndReturned',
    })
    .refine(({ returnedVerses, comment }) => returnedVerses.length === 0 || Boolean(comment), {
        path: ['comment'],
        message: 'memorisation.validation.commentRequired',
    });

const containsVerse = (passage, { surah, verse }) =>
    passage.surah === surah && passage.fromVerse <= verse && verse <= passage.toVerse;

export const recordHearingSchema = z
    .object({
        ...hearingFields,
        kind: z.enum(HEARING_KINDS),
        grade: z.enum(GRADES),
        passages: z.array(passageSchema).min(1).max(SURAH_COUNT),
        stumbles: z
            .array(z.object({ surah: surahSchema, verse: verseSchema }))
            .max(SURAH_MAX_VERSE_COUNT)
            .default([]),
    })
    .refine(({ kind, passages }) => kind !== 'sabaq' || passages.length === 1, {
        path: ['passages'],
        message: 'memorisation.validation.lessonInOneSurah',
    })
    .refine(
        ({ passages, stumbles }) =>
            stumbles.every((stumble) => passages.some((passage) => containsVerse(passage, stumble))),
        { path: ['stumbles'], message: 'memorisation.validation.stumbleOutsidePassage' },
    );

export const deleteHearingSchema = z.object({ studentId: idSchema, hearingId: idSchema });

export const saveStartingRecordSchema = z.object({
    studentId: idSchema,
    surahs: z.array(surahSchema).max(SURAH_COUNT),
    juzNumbers: z.array(z.literal(JUZ_NUMBERS)).max(JUZ_NUMBERS.length),
});
