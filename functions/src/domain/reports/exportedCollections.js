import * as queries from './queries.js';

// For collections whose documents grow large, so that a page fits in a function's memory.
const SMALL_PAGES = { maxPageSize: 25 };

/** What the full export holds. Classes and students come first, because later files show their names. */
export const EXPORTED_COLLECTIONS = {
    classes: { definition: queries.classPages, ...SMALL_PAGES },
    students: { definition: queries.studentPages },
    memberships: { definition: queries.membershipPages },
    // An invite's id is its code, with which anyone who read the file could join.
    invites: { definition: queries.invitePages, omittedFields: ['id', 'code'] },
    sessions: { definition: queries.sessionPages },
    attendance: { definition: queries.attendancePages },
    marks: { definition: queries.markPages },
    tasks: { definition: queries.taskPages },
    assignments: { definition: queries.assignmentPages },
    paths: { definition: queries.pathPages, ...SMALL_PAGES },
    pathEnrolments: { definition: queries.pathEnrolmentPages },
    verseProgress: { definition: queries.verseProgressPages },
    hearings: { definition: queries.hearingPages },
    memorisationSummaries: { definition: queries.memorisationSummaryPages, ...SMALL_PAGES },
    pointsEvents: { definition: queries.pointsEventPages },
    // These two maps are sums of other collections, and also hold remembrance counts.
    progress: { definition: queries.progressPages, ...SMALL_PAGES, omittedFields: ['totals', 'days'] },
    badges: { definition: queries.badgePages },
    announcements: { definition: queries.announcementPages },
    prayerTimes: { definition: queries.prayerTimePages },
};
