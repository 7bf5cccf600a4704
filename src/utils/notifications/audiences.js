import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import {
    EVERYONE_AUDIENCE,
    getClassAudience,
    getStudentAudience,
} from '@rehal/functions/domain/people/access';
import { IN_FILTER_MAX_VALUES } from '@rehal/functions/domain/queryDefinition';

export function listStudentAudiences(student) {
    return [EVERYONE_AUDIENCE, ...student.classIds.map(getClassAudience), getStudentAudience(student.id)];
}

/** Splits a query source whose `parameters.audiences` may be too long for one `in` filter. */
export function splitByAudiences(source) {
    return splitIntoChunks(source.parameters.audiences, IN_FILTER_MAX_VALUES).map((audiences) => ({
        ...source,
        parameters: { ...source.parameters, audiences },
    }));
}
