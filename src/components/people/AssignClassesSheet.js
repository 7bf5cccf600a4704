import School from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { useClasses } from '../../hooks/useClasses';
import CardList from '../common/CardList';
import DataBoundary from '../common/DataBoundary';
import EmptyState from '../common/EmptyState';
import Sheet from '../common/Sheet';
import SubmitFooter from '../common/SubmitFooter';
import CheckRow from './CheckRow';

export default function AssignClassesSheet({ member, onClose }) {
    const { t } = useTranslation();
    const result = useClasses();
    const [classIds, setClassIds] = useState(member.classIds);
    const saving = useCall('assignClasses');

    async function saveClasses() {
        if (await saving.run({ userId: member.id, classIds })) onClose();
    }

    return (
        <Sheet
            title={t('people.member.classes')}
            subtitle={member.displayName}
            isScrollable={false}
            onClose={onClose}
            footer={<SubmitFooter action={saving} label={t('common.save')} onPress={saveClasses} />}
        >
            <DataBoundary result={result} hasGutter>
                {(classes) => (
                    <CardList
                        items={classes}
                        renderRow={(record) => (
                            <CheckRow record={record} selectedIds={classIds} onChange={setClassIds} />
                        )}
                        empty={<EmptyState icon={School} title={t('people.noClasses')} />}
                    />
                )}
            </DataBoundary>
        </Sheet>
    );
}
