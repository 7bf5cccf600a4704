import fc from 'fast-check';
import { AXIS_SECTION_COUNT, getAxisMaximum, getBarLayout, listBars } from '../chartData';
import { METRICS } from '../metrics';

const PROPERTY_OPTIONS = { seed: 9 };

const buildRow = (id, present, absent) => ({
    id,
    name: id,
    counters: { present, late: 0, absent, excused: 0 },
});

function listAttendanceBars(rows, grouping) {
    const range = { fromDay: '2027-01-01', toDay: '2027-01-31' };
    return listBars({ rows, metric: METRICS.attendance, grouping, range, attentionPercent: 75 });
}

test('a day without a class is a gap, and a day when nobody came is a zero', () => {
    expect(listAttendanceBars([buildRow('2027-01-07', 0, 3), buildRow('2027-01-05', 3, 0)], 'day')).toEqual([
        { label: '5 Jan', value: 1, tone: 'green' },
        { label: '6 Jan', value: null, tone: 'green' },
        { label: '7 Jan', value: 0, tone: 'amber' },
    ]);
});

test('a chart of students draws the first 60 rows', () => {
    const rows = Array.from({ length: 300 }, (_, index) => buildRow(`student-${index}`, 1, 0));
    expect(listAttendanceBars(rows, 'student').at(-1).label).toBe('student-59');
});

test('every chart has labels, which neither overlap nor pass its ends', () => {
    const layoutInput = fc.record({
        barCount: fc.integer({ min: 1, max: 366 }),
        plotWidth: fc.integer({ min: 200, max: 1000 }),
        grouping: fc.constantFrom('day', 'month', 'student'),
    });
    const checkLayout = (input) => {
        const { barWidth, spacing, labelWidth, hasLabel } = getBarLayout(input);
        const slotWidth = barWidth + spacing;
        let previousEnd = 0;
        for (const index of [...Array(input.barCount).keys()].filter(hasLabel)) {
            const labelStart = (index + 0.5) * slotWidth - labelWidth / 2;
            expect(labelStart).toBeGreaterThan(previousEnd - 0.01);
            previousEnd = labelStart + labelWidth;
        }
        expect(previousEnd).toBeGreaterThan(0);
        expect(previousEnd).toBeLessThan(input.barCount * slotWidth + 0.01);
    };
    fc.assert(fc.property(layoutInput, checkLayout), PROPERTY_OPTIONS);
});

test('each of 60 students keeps a label on a phone', () => {
    const { hasLabel } = getBarLayout({ barCount: 60, plotWidth: 248, grouping: 'student' });
    expect([...Array(60).keys()].every(hasLabel)).toBe(true);
});

test('an axis of counts covers its values in whole steps', () => {
    const checkAxis = (value) => {
        const axisMaximum = getAxisMaximum([null, value]);
        expect(axisMaximum).toBeGreaterThanOrEqual(Math.max(value, 1));
        expect(axisMaximum % AXIS_SECTION_COUNT).toBe(0);
    };
    fc.assert(fc.property(fc.nat(100_000), checkAxis), PROPERTY_OPTIONS);
});
