import { getEnrolmentId } from '../../../../functions/src/domain/paths/enrolments.js';
import { CLASS_STAFF } from '../../../support/actors.js';
import { createPath, enrolInPath } from '../../../support/tasks.js';

const pathRow = {
    allowed: CLASS_STAFF,
    async buildInput(classroom) {
        const { id: pathId } = await createPath(classroom, { createdBy: 'removed' });
        await enrolInPath(classroom, pathId, ['student-a']);
        return { pathId, classId: classroom.classId, enrolmentId: getEnrolmentId(pathId, 'student-a') };
    },
};

export default { enrolInPath: pathRow, stopEnrolment: pathRow, takeOverPath: pathRow };
