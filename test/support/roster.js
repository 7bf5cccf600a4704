import { generateStudent } from './random.js';

const CLASS_SIZE = 30;

/** A header and `pupilCount` rows, in classes of 30 that are not grouped together. */
export function generateRosterRows(pupilCount, random) {
    const classCount = Math.ceil(pupilCount / CLASS_SIZE);
    const rows = Array.from({ length: pupilCount }, (_, index) => {
        const { name, guardianName } = generateStudent(random);
        return [
            name,
            `Class ${(index % classCount) + 1}`,
            guardianName,
            `01632 96${String(index).padStart(4, '0')}`,
        ];
    });
    return [['Name', 'Class', 'Guardian', 'Phone'], ...rows];
}

/** The `students` input of importRoster. */
export function generateImportedStudents(pupilCount, random) {
    return generateRosterRows(pupilCount, random)
        .slice(1)
        .map(([name, className, guardianName, guardianPhone], index) => ({
            id: `import-generated-${index}`,
            name,
            classNames: [className],
            guardianName,
            guardianPhone,
        }));
}
