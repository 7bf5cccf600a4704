import { z } from 'zod';
import { getSurah, SURAH_COUNT } from './quran.js';

const surahSchema = z.number().int().min(1).max(SURAH_COUNT);
const verseSchema = z.number().int().min(1);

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
