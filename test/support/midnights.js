const defineMidnight = (timezone, day, utcOffset) => ({
    timezone,
    day,
    startsAt: Date.parse(`${day}T00:00:00${utcOffset}`),
});

/** The first instant of a day: an ordinary one in each zone, then the day of each clock change and the next. */
export const MIDNIGHTS = [
    defineMidnight('Pacific/Auckland', '2027-01-08', '+13:00'),
    defineMidnight('Asia/Kolkata', '2027-01-08', '+05:30'),
    defineMidnight('America/Los_Angeles', '2027-01-08', '-08:00'),
    defineMidnight('Pacific/Auckland', '2027-04-04', '+13:00'),
    defineMidnight('Pacific/Auckland', '2027-04-05', '+12:00'),
    defineMidnight('Pacific/Auckland', '2027-09-26', '+12:00'),
    defineMidnight('Pacific/Auckland', '2027-09-27', '+13:00'),
    defineMidnight('America/Los_Angeles', '2027-03-14', '-08:00'),
    defineMidnight('America/Los_Angeles', '2027-03-15', '-07:00'),
    defineMidnight('America/Los_Angeles', '2027-11-07', '-07:00'),
    defineMidnight('America/Los_Angeles', '2027-11-08', '-08:00'),
];

/** A zone in which it is now about noon, so that no test runs across the institution's midnight. */
export function getMiddayTimeZone() {
    const hoursBehindUtc = new Date().getUTCHours() - 12;
    return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
