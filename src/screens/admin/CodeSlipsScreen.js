import { CLASS_MAX_STUDENTS } from '@rehal/functions/domain/people/limits';
import { studentDirectoryByClass } from '@rehal/functions/domain/people/queries';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoClasses from '../../components/attendance/NoClasses';
import Avatar from '../../components/common/Avatar';
import CardList from '../../components/common/CardList';
import DataBoundary from '../../components/common/DataBoundary';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import SelectField from '../../components/common/SelectField';
import SubmitFooter from '../../components/common/SubmitFooter';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useShare } from '../../hooks/useShare';
import { toOptions } from '../../utils/people/describePeople';
import { renderSlipSheet } from '../../utils/people/slipSheet';

export default function CodeSlipsScreen({ route }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { printHtml } = useShare();
    const classesResult = useClasses();
    const classes = classesResult.data ?? [];
    const [chosenClassId, setChosenClassId] = useState(route.params?.classId);
    const schoolClass = classes.find(({ id }) => id === chosenClassId) ?? classes[0];
    const pupilsResult = useLiveQuery(
        studentDirectoryByClass,
        schoolClass && { status: 'active', classId: schoolClass.id, limit: CLASS_MAX_STUDENTS },
    );
    const unheldPupils = pupilsResult.data?.filter((pupil) => !pupil.holderId) ?? [];
    const issuing = useCall('issueCodeSlips');

    async function printSlips() {
        const response = await issuing.run({ classId: schoolClass.id });
        if (response)
            await printHtml(renderSlipSheet({ ...response, className: schoolClass.name, institution }));
    }

    const header = schoolClass && (
        <>
            <Notice icon={KeyRound} message={t('people.slips.explanation')} />
            <SelectField
                label={t('people.class')}
                options={toOptions(classes)}
                value={schoolClass.id}
                onChange={setChosenClassId}
            />
            <SectionHeader title={t('people.students.filters.noLogin')} count={unheldPupils.length} />
        </>
    );
    const empty = (
        <DataBoundary result={pupilsResult}>
            {() =>
                schoolClass ? (
                    <EmptyState
                        icon={KeyRound}
                        title={t('people.slips.empty')}
                        message={t('people.slips.emptyHint')}
                    />
                ) : (
                    <NoClasses />
                )
            }
        </DataBoundary>
    );
    const footer = unheldPupils.length > 0 && (
        <SubmitFooter
            action={issuing}
            label={t('people.slips.print', { count: unheldPupils.length })}
            icon={Printer}
            onPress={printSlips}
        />
    );
    return (
        <Screen title={t('people.slips.title')} result={classesResult} isScrollable={false} footer={footer}>
            {() => (
                <CardList
                    items={unheldPupils}
                    renderRow={({ name }) => <ListRow title={name} leading={<Avatar name={name} />} />}
                    header={header}
                    empty={empty}
                />
            )}
        </Screen>
    );
}
