import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { bindFilters } from '../../functions/src/domain/queryDefinition.js';
import {
    assignmentsByStatusAndPeriod,
    classMonthsByMonth,
} from '../../functions/src/domain/reports/queries.js';
import { getDatabase, getPath, isAllowed } from './environment.js';

const PARAMETERS = { month: '2027-01', status: 'submitted', fromDay: '2027-01-01', toDay: '2027-01-31' };

describe.each(Object.entries({ classMonthsByMonth, assignmentsByStatusAndPeriod }))(
    '%s',
    (name, staffQuery) => {
        function runQuery(actor, classIds) {
            const definition = classIds ? staffQuery.forClasses : staffQuery.forInstitution;
            const filters = bindFilters(definition, { ...PARAMETERS, classIds }).map((filter) =>
                where(...filter),
            );
            return getDocsFromServer(
                query(collection(getDatabase(actor), getPath(definition.collection)), ...filters),
            );
        }

        test.each([
            ['admin', null, true],
            ['teacher', null, false],
            ['teacher', ['class-a'], true],
            ['teacher', ['class-a', 'class-b'], false],
            ['teacherParent', ['class-a'], false],
            ['holder', ['class-a'], false],
        ])('as %s, for classIds %j, is allowed: %s', async (actor, classIds, expected) => {
            expect(await isAllowed(runQuery(actor, classIds))).toBe(expected);
        });
    },
);
