import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import language from './language.json';
import privacy from './privacy.json';
import validation from './validation.json';

export const strings = { auth, common, errors, language, privacy, validation };
