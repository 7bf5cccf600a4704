import { enrolmentsByPath } from '@rehal/functions/domain/paths/queries';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Pill from '../../components/common/Pill';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import StatStrip from '../../components/common/StatStrip';
import EnrolSheet from '../../components/paths/EnrolSheet';
import PathMenuButton from '../../components/paths/PathMenuButton';
import ShowMoreButton from '../../components/tasks/ShowMoreButton';
import { useClasses } from '../../hooks/useClasses';
import { useLiveStaffQuery } from '../../hooks/useLiveData';
import { usePageLimit, useRetainedData } from '../../hooks/usePaging';
import { usePath } from '../../hooks/usePaths';
import { useSearch } from '../../hooks/useSearch';
import { useWithPupilNames } from '../../hooks/useTaskReview';
import { describeStep } from '../../utils/paths/describeStep';
import { groupEnrolmentsByStep } from '../../utils/paths/pathProgress';

const ENROLMENT_PAGE_SIZE = 300;

function GroupRow({ group: { key, step, number, enrolments } }) {
    const { t } = useTranslation();
    return (
        <ListRow
            title={step ? t('paths.numberedStep', { number, title: step.title }) : t(`paths.groups.${key}`)}
            titleTone="blue"
            subtitle={step && describeStep(step)}
            trailing={
                enrolments.length > 0 && (
                    <Pill label={t('paths.pupilCount', { count: enrolments.length })} tone="blue" />
                )
            }
        />
    );
}

function PathPupils({ path, navigation }) {
    const { t } = useTranslation();
    const classes = useClasses().data ?? [];
    const [isEnrolling, setIsEnrolling] = useState(false);
    const { limit, showMore } = usePageLimit(ENROLMENT_PAGE_SIZE);
    const result = useWithPupilNames(
        useRetainedData(useLiveStaffQuery(enrolmentsByPath, { pathId: path.id, limit })),
    );
    const enrolments = result.data ?? [];
    const search = useSearch(enrolments, { getText: ({ name, className }) => `${name} ${className}` });
    const countStatus = (status) => enrolments.filter((enrolment) => enrolment.status === status).length;

    const rows = groupEnrolmentsByStep(path, search.matches)
        .filter((group) => !search.isSearching || group.enrolments.length > 0)
        .flatMap((group) => [{ id: group.key, group }, ...group.enrolments]);
    const renderRow = ({ group, name, className, studentId }) =>
        group ? (
            <GroupRow group={group} />
        ) : (
            <ListRow
                title={name}
                subtitle={className}
                leading={<Avatar name={name} />}
                onPress={() => navigation.navigate('PathEnrolment', { pathId: path.id, studentId })}
            />
        );
    const header = (
        <>
            <StatStrip
                stats={[
                    { label: t('paths.steps'), value: path.steps.length },
                    { label: t('paths.groups.active'), value: countStatus('active'), tone: 'blue' },
                    { label: t('paths.groups.completed'), value: countStatus('completed'), tone: 'green' },
                ]}
            />
            {search.isSearchable && <SearchField label={t('common.search')} {...search.fieldProps} />}
        </>
    );
    return (
        <Screen
            title={path.title}
            subtitle={t('paths.path')}
            action={<PathMenuButton path={path} hasOwnPupils={enrolments.length > 0} />}
            result={result}
            isScrollable={false}
            footer={
                classes.length > 0 && (
                    <Button
                        label={t('paths.enrol.title')}
                        icon={UserPlus}
                        onPress={() => setIsEnrolling(true)}
                    />
                )
            }
        >
            {() => (
                <>
                    <CardList
                        items={rows}
                        renderRow={renderRow}
                        header={header}
                        footer={enrolments.length >= limit && <ShowMoreButton onPress={showMore} />}
                        empty={<NoMatches />}
                    />
                    {isEnrolling && (
                        <EnrolSheet path={path} classes={classes} onClose={() => setIsEnrolling(false)} />
                    )}
                </>
            )}
        </Screen>
    );
}

export default function PathScreen({ route, navigation }) {
    const { t } = useTranslation();
    const result = usePath(route.params.pathId);
    if (!result.data) return <Screen title={t('paths.path')} result={result} />;
    return <PathPupils key={result.data.id} path={result.data} navigation={navigation} />;
}
