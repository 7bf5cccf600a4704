import { enrolmentsByPath } from '../../../functions/src/domain/paths/queries.js';
import { createClassroom } from '../../support/school.js';
import { createPath, enrolInPath, writeChange } from '../../support/tasks.js';

const STUDENT_COUNT = 60;

test('a renamed path reaches more enrolments than one transaction holds', async () => {
    const studentNames = Array.from({ length: STUDENT_COUNT }, (_, index) => `Student ${index}`);
    const classroom = await createClassroom({ studentNames });
    const { school } = classroom;
    const { id: pathId } = await createPath(classroom);
    await enrolInPath(classroom, pathId);

    await school.runTrigger(
        'onPathWritten',
        await writeChange(classroom, 'paths', pathId, { title: 'Salah' }),
    );

    const enrolments = await school.store.query(enrolmentsByPath.forInstitution, { pathId });
    expect(enrolments.map(({ pathTitle }) => pathTitle)).toEqual(Array(STUDENT_COUNT).fill('Salah'));
});
