import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { toPhoneUrl } from '../utils/phoneUrl';

/** Hands content to other apps, and reports the outcome in a toast. */
export function useShare() {
    const { t } = useTranslation();
    const { clipboard, files, links, printer } = useServices();
    const showCopiedToast = () => showToast(t('common.copied'));
    return {
        copyText: (text) => clipboard.copyText(text).then(showCopiedToast, showErrorToast),
        shareText: (text) =>
            files
                .shareText(text)
                .then((outcome) => outcome === 'copied' && showCopiedToast(), showErrorToast),
        shareFile: (file) => files.shareFile(file).catch(showErrorToast),
        printHtml: (html) => printer.printHtml(html).catch(showErrorToast),
        callPhone: (phoneNumber) => links.openUrl(toPhoneUrl(phoneNumber)).catch(showErrorToast),
    };
}
