import { defineQuery } from '../queryDefinition.js';

const NEWEST_FIRST = { collection: 'announcements', orderBy: [['publishedAt', 'desc']], limit: 20 };

export const allAnnouncements = defineQuery(NEWEST_FIRST);

export const announcementsByAudiences = defineQuery({
    ...NEWEST_FIRST,
    where: [['audience', 'in', 'audiences']],
});

export const unindexedFields = { announcements: ['body'] };
