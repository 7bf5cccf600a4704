import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import Button from '../../components/common/Button';
import DataBoundary from '../../components/common/DataBoundary';
import Screen from '../../components/common/Screen';
import ExportMenu from '../../components/reports/ExportMenu';
import ReportBody from '../../components/reports/ReportBody';
import ReportFilters from '../../components/reports/ReportFilters';
import { useClasses } from '../../hooks/useClasses';
import { combineResults } from '../../hooks/useLiveData';
import { usePeriod } from '../../hooks/usePeriod';
import { useReport } from '../../hooks/useReport';
import { useReportView } from '../../hooks/useReportView';
import { formatRange } from '../../utils/reports/formatRange';
import { listGroupings } from '../../utils/reports/reportRows';

/** Null means every class. The selected class may have been taken from a teacher since it was chosen. */
function resolveClassId(classes = [], selectedClassId) {
    if (classes.length === 1) return classes[0].id;
    return classes.some(({ id }) => id === selectedClassId) ? selectedClassId : null;
}

export default function ReportsScreen() {
    const { t } = useTranslation();
    const [selectedClassId, setSelectedClassId] = useState(null);
    const [isExporting, setIsExporting] = useState(false);
    const periodState = usePeriod('last30Days');
    const { period, range } = periodState;
    const classesResult = useClasses({ includesArchived: true });
    const classes = classesResult.data;
    const classId = resolveClassId(classes, selectedClassId);
    const reportResult = useReport({ classes, classId, range });
    const report = reportResult.data;
    const view = useReportView(listGroupings({ range, hasManyClasses: classId === null }));

    if (classes?.length === 0) {
        return (
            <Screen title={t('reports.title')} isWide>
                <NoClasses />
            </Screen>
        );
    }

    const exportButton = (
        <Button
            label={t('reports.export.title')}
            icon={Share2}
            isCompact
            disabled={!report}
            onPress={() => setIsExporting(true)}
        />
    );
    return (
        <Screen
            title={t('reports.title')}
            subtitle={formatRange(range)}
            action={exportButton}
            result={report ? combineResults({ classesResult, reportResult }) : classesResult}
            isScrollable={false}
            isWide
        >
            {() => (
                <>
                    <ReportFilters
                        classes={classes}
                        classId={classId}
                        onClassChange={setSelectedClassId}
                        periodState={periodState}
                    />
                    <DataBoundary result={reportResult} hasGutter>
                        {() => (
                            <ReportBody
                                report={report}
                                view={view}
                                period={period}
                                onSelectClass={setSelectedClassId}
                            />
                        )}
                    </DataBoundary>
                    {isExporting && report && (
                        <ExportMenu
                            report={report}
                            view={view}
                            period={period}
                            onClose={() => setIsExporting(false)}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}
