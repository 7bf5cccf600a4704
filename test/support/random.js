const FIRST_NAMES = (
    'Aisha Bilal Hana Yusuf Idris Safiya Zayd Khadija Omar Layla Hamza Sumayya Musa Ruqayya Harun Asma Ilyas ' +
    'Noor Adam Zainab Ismail Hafsa Dawud Amal Tariq Salma Yahya Iman Sami Fatima'
).split(' ');
const LAST_NAMES = (
    'Begum Osman Yilmaz Ali Noor Haddad Rahman Malik Farah Chowdhury Hussain Diallo Aziz Patel Saleh Karimi ' +
    'Abdi Siddiqui Mansour Iqbal Warsame Demir Hamid Bakr'
).split(' ');

/** A repeatable random source: the Park–Miller generator. */
export function createRandom(seed) {
    const modulus = 2 ** 31 - 1;
    let state = ((Math.abs(seed) * 7919) % (modulus - 1)) + 1;

    function nextFraction() {
        state = (state * 48_271) % modulus;
        return state / modulus;
    }

    const nextInteger = (minimum, maximum) => minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
    const pickItem = (items) => items[nextInteger(0, items.length - 1)];
    return { nextFraction, nextInteger, pickItem };
}

/** An invented pupil. The phone number is in the range that the UK reserves for fiction. */
export function generateStudent(random) {
    const lastName = random.pickItem(LAST_NAMES);
    return {
        name: `${random.pickItem(FIRST_NAMES)} ${lastName}`,
        guardianName: `${random.pickItem(FIRST_NAMES)} ${lastName}`,
        guardianPhone: `07700 900${random.nextInteger(100, 999)}`,
    };
}

export function generateStatus(random, absenceRate = 0.06) {
    if (random.nextFraction() < absenceRate) return 'absent';
    const fraction = random.nextFraction();
    if (fraction < 0.03) return 'excused';
    return fraction < 0.12 ? 'late' : 'present';
}
