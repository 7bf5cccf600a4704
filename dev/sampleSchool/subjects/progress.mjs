import { settleInstitutionProgress } from '../../../functions/src/progress/triggers.js';

export function finishSampleData({ school }) {
    return settleInstitutionProgress(school.store, school.now);
}
