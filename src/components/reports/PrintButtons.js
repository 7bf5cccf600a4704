import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../context/feedbackStore';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useShare } from '../../hooks/useShare';
import { toFileName } from '../../utils/csv';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** Prints the document that `renderHtml` returns, or on a phone shares it as a PDF named after `title`. */
export default function PrintButtons({ title, renderHtml }) {
    const { t } = useTranslation();
    const { sharePdf } = useServices().printer;
    const { printHtml } = useShare();
    const printing = useAction(() => printHtml(renderHtml()));
    const sharing = useAction(() => sharePdf({ html: renderHtml(), fileName: `${toFileName(title)}.pdf` }), {
        onError: showErrorToast,
    });
    return (
        <ButtonRow>
            {sharePdf && (
                <Button
                    label={t('reports.parents.sharePdf')}
                    icon={FileText}
                    variant="secondary"
                    isBusy={sharing.isPending}
                    onPress={sharing.run}
                />
            )}
            <Button
                label={t(sharePdf ? 'common.print' : 'reports.parents.printOrSave')}
                icon={Printer}
                isBusy={printing.isPending}
                onPress={printing.run}
            />
        </ButtonRow>
    );
}
