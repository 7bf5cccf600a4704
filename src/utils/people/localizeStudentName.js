import { ERASED_NAME } from '@rehal/functions/domain/people/removal';
import i18n from '../../i18n/i18n';

/** An erased student's placeholder name is stored in English. Any other name is returned unchanged. */
export function localizeStudentName(name) {
    return name === ERASED_NAME ? i18n.t('people.student.erasedName') : name;
}
