import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import CardList from '../../components/common/CardList';
import Column from '../../components/common/Column';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Pill from '../../components/common/Pill';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import ClassSummaries from '../../components/memorisation/ClassSummaries';
import { useClasses } from '../../hooks/useClasses';
import { useToday } from '../../hooks/useClock';
import { useSearch } from '../../hooks/useSearch';
import { describePassageBriefly } from '../../utils/memorisation/describePassage';
import { suggestLesson } from '../../utils/memorisation/nextLesson';
import { listDuePortions } from '../../utils/memorisation/revision';

function PupilList({ classId, pupils }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const search = useSearch(pupils);

    function renderPupil({ id: studentId, name, summary, lastHeardDay }) {
        const lesson = suggestLesson(summary);
        const dueCount = listDuePortions(summary, today).length;
        const isHeardToday = lastHeardDay === today;
        const pills = (
            <Column gap="xs">
                {isHeardToday && <Pill label={t('memorisation.hearing.heard')} tone="green" icon={Check} />}
                {dueCount > 0 && (
                    <Pill
                        label={t('memorisation.revision.dueCount', { count: dueCount })}
                        tone="amber"
                        icon={Repeat}
                    />
                )}
            </Column>
        );
        return (
            <ListRow
                title={name}
                subtitle={lesson ? describePassageBriefly(lesson) : t('memorisation.hearing.allVerified')}
                leading={<Avatar name={name} tone={isHeardToday ? 'green' : 'blue'} />}
                trailing={isHeardToday || dueCount > 0 ? pills : undefined}
                onPress={() => navigation.navigate('Hearing', { studentId, classId })}
            />
        );
    }

    return (
        <CardList
            items={search.matches}
            renderRow={renderPupil}
            header={
                search.isSearchable && (
                    <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
                )
            }
            empty={<NoMatches />}
        />
    );
}

export default function HearingListScreen() {
    const { t } = useTranslation();
    return (
        <Screen
            title={t('memorisation.hearing.title')}
            subtitle={t('memorisation.hearing.listSubtitle')}
            result={useClasses()}
            isScrollable={false}
        >
            {(classes) => (
                <ClassSummaries classes={classes}>{(props) => <PupilList {...props} />}</ClassSummaries>
            )}
        </Screen>
    );
}
