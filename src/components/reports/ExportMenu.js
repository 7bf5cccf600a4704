import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useShare } from '../../hooks/useShare';
import { buildRegisterGridCsv, buildTableCsv } from '../../utils/reports/reportCsv';
import MenuSheet from '../common/MenuSheet';

export default function ExportMenu({ report, view, period, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { shareFile } = useShare();
    const isAdmin = useViewer().view === 'admin';
    const actions = [
        {
            label: t(`reports.titles.${view.metric.key}.${view.grouping}`),
            description: t('reports.export.tableHint'),
            icon: FileSpreadsheet,
            onPress: () => shareFile(buildTableCsv(report, view)),
        },
        {
            label: t('reports.export.grid'),
            description: t('reports.export.gridHint'),
            icon: Grid3x3,
            onPress: () => shareFile(buildRegisterGridCsv(report)),
        },
        {
            label: t('reports.parents.title'),
            description: t('reports.export.parentsHint'),
            icon: Printer,
            onPress: () => navigation.navigate('ParentReports', { classId: report.classes[0].id, ...period }),
        },
        isAdmin && {
            label: t('reports.records.title'),
            description: t('reports.export.recordsHint'),
            icon: Archive,
            onPress: () => navigation.navigate('RecordsExport'),
        },
    ];
    return <MenuSheet title={t('reports.export.title')} actions={actions} onClose={onClose} />;
}
