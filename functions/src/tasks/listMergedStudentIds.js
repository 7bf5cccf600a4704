/** A merged student leaves the roster before mergeStudent moves their work, which must not be ended in between. */
export async function listMergedStudentIds(reader, studentIds) {
    const students = await reader.getMany('students', studentIds);
    return students.filter((student) => student?.mergedIntoId).map((student) => student.id);
}
