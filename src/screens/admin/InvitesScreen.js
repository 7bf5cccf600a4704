import { formatInviteCode } from '@rehal/functions/domain/people/inviteCode';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import NoMatches from '../../components/common/NoMatches';
import Pill from '../../components/common/Pill';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Sheet from '../../components/common/Sheet';
import InviteCodeCard from '../../components/people/InviteCodeCard';
import RevokeInviteButton from '../../components/people/RevokeInviteButton';
import { useViewer } from '../../context/ViewerContext';
import { useClasses } from '../../hooks/useClasses';
import { useOpenInvites } from '../../hooks/useInvites';
import { useSearch } from '../../hooks/useSearch';
import { joinDetails } from '../../utils/format';
import { describeExpiry } from '../../utils/people/describePeople';

export default function InvitesScreen({ navigation }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const classes = useClasses().data ?? [];
    const result = useOpenInvites(null);
    const [openCode, setOpenCode] = useState(null);
    const openInvite = result.data?.find(({ id }) => id === openCode);

    const describeInvite = ({ role, classId }) =>
        joinDetails(t(`common.roles.${role}`), classes.find(({ id }) => id === classId)?.name);
    const describeUses = (invite) => t('people.invites.usesLeft', { count: invite.usesLeft });
    const search = useSearch(result.data ?? [], {
        getText: (invite) => `${invite.id} ${describeInvite(invite)}`,
    });

    const renderRow = (invite) => (
        <ListRow
            title={describeInvite(invite)}
            subtitle={joinDetails(formatInviteCode(invite.id), describeExpiry(invite, timezone))}
            trailing={<Pill label={describeUses(invite)} tone="blue" />}
            onPress={() => setOpenCode(invite.id)}
        />
    );
    const empty = search.isSearching ? (
        <NoMatches />
    ) : (
        <EmptyState
            icon={Ticket}
            title={t('people.invites.emptyTitle')}
            message={t('people.invites.emptyMessage')}
        />
    );
    return (
        <Screen
            title={t('people.invites.title')}
            result={result}
            isScrollable={false}
            footer={
                <Button
                    label={t('people.invites.new')}
                    icon={Plus}
                    onPress={() => navigation.navigate('InviteEditor')}
                />
            }
        >
            {() => (
                <>
                    <CardList
                        items={search.matches}
                        renderRow={renderRow}
                        header={
                            search.isSearchable && (
                                <SearchField label={t('common.search')} {...search.fieldProps} />
                            )
                        }
                        footer={
                            <AppText variant="caption" isCentered>
                                {t('people.invites.personalHint')}
                            </AppText>
                        }
                        empty={empty}
                    />
                    {openInvite && (
                        <Sheet title={describeInvite(openInvite)} onClose={() => setOpenCode(null)}>
                            <InviteCodeCard
                                code={openCode}
                                caption={joinDetails(
                                    describeUses(openInvite),
                                    describeExpiry(openInvite, timezone),
                                )}
                            >
                                <RevokeInviteButton code={openCode} />
                            </InviteCodeCard>
                        </Sheet>
                    )}
                </>
            )}
        </Screen>
    );
}
