import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMergeStudent } from '../../hooks/useMergeStudent';
import { usePeopleDirectory } from '../../hooks/usePeopleDirectory';
import { getFirstName } from '../../utils/names';
import NoMatches from '../common/NoMatches';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';
import DirectoryList from './DirectoryList';
import StudentRow from './StudentRow';

export default function MergeSheet({ student, onClose }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState(getFirstName(student.name));
    const directory = usePeopleDirectory({ group: 'students', searchText });
    const merging = useMergeStudent(student);
    return (
        <Sheet title={t('people.duplicates.chooseTarget')} isScrollable={false} onClose={onClose}>
            <DirectoryList
                directory={{ ...directory, data: directory.data?.filter(({ id }) => id !== student.id) }}
                header={
                    <SearchField
                        label={t('people.students.search')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                }
                empty={<NoMatches />}
                renderRow={(target) => (
                    <StudentRow
                        student={target}
                        disabled={merging.isPending}
                        onPress={() => merging.run(target)}
                    />
                )}
            />
        </Sheet>
    );
}
