import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import NoMatches from '../../components/common/NoMatches';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SectionHeader from '../../components/common/SectionHeader';
import SelectField from '../../components/common/SelectField';
import SubmitFooter from '../../components/common/SubmitFooter';
import CheckRow from '../../components/people/CheckRow';
import { showToast } from '../../context/feedbackStore';
import { useCall } from '../../hooks/useCall';
import { useClass, useClasses } from '../../hooks/useClasses';
import { useSearch } from '../../hooks/useSearch';
import { toOptions } from '../../utils/people/describePeople';
import { listPupils } from '../../utils/roster';

export default function MoveStudentsScreen({ route, navigation }) {
    const { t } = useTranslation();
    const fromClassId = route.params.classId;
    const result = useClass(fromClassId);
    const otherClasses = useClasses().data?.filter(({ id }) => id !== fromClassId);
    const pupils = result.data ? listPupils(result.data) : [];
    const search = useSearch(pupils);
    const [toClassId, setToClassId] = useState(null);
    const [studentIds, setStudentIds] = useState([]);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const moving = useCall('moveStudents');
    const count = studentIds.length;

    async function moveStudents() {
        setHasSubmitted(true);
        if (!toClassId) return;
        if (!(await moving.run({ studentIds, fromClassId, toClassId }))) return;
        showToast(t('people.move.done', { count }));
        navigation.goBack();
    }

    if (result.data && otherClasses?.length === 0) {
        return (
            <Screen title={t('people.move.title')} subtitle={result.data.name}>
                <EmptyState
                    icon={School}
                    title={t('people.move.noOtherClass')}
                    actionLabel={t('attendance.classes.create')}
                    onAction={() => navigation.navigate('ClassEditor')}
                />
            </Screen>
        );
    }

    const header = pupils.length > 0 && (
        <>
            <AppText variant="caption">{t('people.move.historyHint')}</AppText>
            {search.isSearchable && (
                <SearchField label={t('people.students.search')} {...search.fieldProps} />
            )}
            <SectionHeader
                title={t('people.students.title')}
                count={pupils.length}
                action={
                    <Button
                        label={t(count > 0 ? 'common.selectNone' : 'common.selectAll')}
                        variant="plain"
                        isCompact
                        onPress={() => setStudentIds(count > 0 ? [] : result.data.studentIds)}
                    />
                }
            />
        </>
    );
    const footer = pupils.length > 0 && (
        <>
            <SelectField
                label={t('people.move.target')}
                error={hasSubmitted && !toClassId ? t('tasks.validation.classRequired') : null}
                options={toOptions(otherClasses ?? [])}
                value={toClassId}
                onChange={setToClassId}
            />
            <SubmitFooter
                action={moving}
                label={t('people.move.submit', { count })}
                disabled={count === 0}
                onPress={moveStudents}
            />
        </>
    );
    return (
        <Screen
            title={t('people.move.title')}
            subtitle={result.data?.name}
            result={result}
            isScrollable={false}
            footer={footer}
        >
            {() => (
                <CardList
                    items={search.matches}
                    renderRow={(pupil) => (
                        <CheckRow record={pupil} selectedIds={studentIds} onChange={setStudentIds} />
                    )}
                    header={header}
                    empty={
                        search.isSearching ? (
                            <NoMatches />
                        ) : (
                            <EmptyState icon={Users} title={t('people.students.emptyTitle')} />
                        )
                    }
                />
            )}
        </Screen>
    );
}
