// Work that spans subjects. Each subject's lifecycle.js exports the hooks that apply to it, all idempotent:
//
//   listProgressDeltas(reader, studentId)                -> deltas that sum to its part of `progress`
//   listClassMonthDeltas(reader, { classId, fromDay, toDay })
//                                                        -> deltas that sum to its part of one `classMonths`
//   removeStudent(store, { studentId, now })             ends what a removed student must not keep
//   eraseStudent(store, { studentId, now })              deletes names and free text, and keeps totals
//   mergeStudent(store, { sourceId, targetId, now })     moves records and points events to the target
import * as attendance from './attendance/lifecycle.js';
import * as memorisation from './memorisation/lifecycle.js';
import * as notifications from './notifications/lifecycle.js';
import * as paths from './paths/lifecycle.js';
import * as progress from './progress/lifecycle.js';
import * as remembrance from './remembrance/lifecycle.js';
import * as tasks from './tasks/lifecycle.js';

const SUBJECTS = [attendance, paths, tasks, memorisation, remembrance, notifications, progress];

/** Runs the hook of every subject that has it, in turn, and concatenates the results. */
export async function collectFromSubjects(hookName, ...hookArguments) {
    const results = [];
    for (const subject of SUBJECTS) {
        results.push((await subject[hookName]?.(...hookArguments)) ?? []);
    }
    return results.flat();
}
