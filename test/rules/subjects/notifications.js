const OWNER_ONLY = { get: ['holder'], create: ['holder'], update: ['holder'], delete: ['holder'] };

const INVALID_PREFERENCES = {
    'an offset over 30 minutes': { prayerOffsetMin: 31 },
    'a negative offset': { prayerOffsetMin: -1 },
    'a toggle that is not a boolean': { due1h: 'yes' },
    'an impossible time': { remMorning: '24:00' },
    'another userId': { userId: 'admin' },
};

const INVALID_DEVICES = {
    'an unknown platform': { platform: 'fridge' },
    'another userId': { userId: 'admin' },
};

export default [
    {
        collection: 'notices',
        id: 'notice-a',
        buildData: () => ({ audience: 's:student-a' }),
        filters: [['audience', 'in', ['s:student-a']]],
        allowed: { get: ['holder'], list: ['holder'] },
    },
    {
        collection: '/users/holder/notificationPrefs',
        id: 'default',
        owner: 'holder',
        buildData: (userId) => ({
            userId,
            prayer: true,
            prayerOffsetMin: 30,
            due24h: true,
            due1h: false,
            announcements: true,
            remMorning: '07:00',
            remEvening: null,
        }),
        changes: { prayerOffsetMin: 0 },
        allowed: OWNER_ONLY,
        invalidCreates: INVALID_PREFERENCES,
        invalidUpdates: INVALID_PREFERENCES,
    },
    {
        collection: '/users/holder/devices',
        id: 'device-a',
        owner: 'holder',
        buildData: (userId) => ({ userId, platform: 'android' }),
        allowed: { ...OWNER_ONLY, list: ['holder'], listAll: ['holder'] },
        invalidCreates: INVALID_DEVICES,
        invalidUpdates: INVALID_DEVICES,
    },
];
