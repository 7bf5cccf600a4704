import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import FigureCard from '../../components/common/FigureCard';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SubmitFooter from '../../components/common/SubmitFooter';
import { useViewer } from '../../context/ViewerContext';
import { useRecordsExport } from '../../hooks/useRecordsExport';
import { formatPercent } from '../../utils/format';

/** `progress` is null while the records are being counted. */
function ExportProgress({ progress, isPending }) {
    const { t } = useTranslation();
    const { exportedCount = 0, totalCount = 1 } = progress ?? {};
    const fraction = isPending ? exportedCount / totalCount : 1;
    const tone = isPending ? 'blue' : 'green';
    return (
        <FigureCard
            figure={formatPercent(fraction)}
            tone={tone}
            title={t(isPending ? 'reports.records.running' : 'reports.records.finished')}
            subtitle={
                progress
                    ? t('reports.records.progress', { exportedCount, count: totalCount })
                    : t('reports.records.counting')
            }
            segments={[{ fraction, tone }]}
        />
    );
}

export default function RecordsExportScreen() {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const recordsExport = useRecordsExport();
    const { isPending, progress, error } = recordsExport;
    const isFinished = !isPending && progress !== null && !error;

    const footer = isPending ? (
        <Button label={t('common.cancel')} variant="secondary" onPress={recordsExport.cancel} />
    ) : (
        <SubmitFooter
            action={recordsExport}
            label={t('reports.records.start')}
            icon={Download}
            onPress={recordsExport.run}
        />
    );
    return (
        <Screen title={t('reports.records.title')} subtitle={institution.name} footer={footer}>
            {(isPending || isFinished) && <ExportProgress progress={progress} isPending={isPending} />}
            <EmptyState
                icon={Archive}
                title={t('reports.records.heading')}
                message={t('reports.records.contents')}
            />
            <Notice icon={Lock} tone="grey" message={t('reports.records.privacy')} />
            <Notice icon={ShieldAlert} tone="amber" message={t('reports.records.warning')} />
        </Screen>
    );
}
