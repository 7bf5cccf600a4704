import * as queries from './queries.js';

/** What the full export holds. Classes and students come first, because later files show their names. */
export const EXPORTED_COLLECTIONS = {
    classes: { definition: queries.classPages },
    students: { definition: queries.studentPages },
    memberships: { definition: queries.membershipPages },
    // An invite's id is its code, with which anyone who read the file could join.
    invites: { definition: queries.invitePages, omittedFields: ['id', 'code'] },
    sessions: { definition: queries.sessionPages },
    attendance: { definition: queries.attendancePages },
    marks: { definition: queries.markPages },
    tasks: { definition: queries.taskPages },
    assignments: { definition: queries.assignmentPages },
    paths: { definition: queries.pathPages },
    pathEnrolments: { definition: queries.pathEnrolmentPages },
    verseProgress: { definition: queries.verseProgressPages },
    hearings: { definition: queries.hearingPages },
    memorisationSummaries: { definition: queries.memorisationSummaryPages },
    pointsEvents: { definition: queries.pointsEventPages },
    // These two maps are sums of other collections, and also hold remembrance counts.
    progress: { definition: queries.progressPages, omittedFields: ['totals', 'days'] },
    badges: { definition: queries.badgePages },
    announcements: { definition: queries.announcementPages },
    prayerTimes: { definition: queries.prayerTimePages },
};
