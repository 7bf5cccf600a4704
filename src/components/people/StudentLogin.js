import { useNavigation } from '@react-navigation/native';
import { INVITE_MAX_DAYS } from '@rehal/functions/domain/people/schemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useCall } from '../../hooks/useCall';
import { useOpenInvites } from '../../hooks/useInvites';
import { useLiveDocument } from '../../hooks/useLiveData';
import { joinDetails } from '../../utils/format';
import { describeExpiry } from '../../utils/people/describePeople';
import DataBoundary from '../common/DataBoundary';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import ActionRow from './ActionRow';
import ConfirmedCallRow from './ConfirmedCallRow';
import InviteCodeCard from './InviteCodeCard';
import MemberRow from './MemberRow';
import RevokeInviteButton from './RevokeInviteButton';

function Holder({ student }) {
    const navigation = useNavigation();
    const result = useLiveDocument('memberships', student.holderId);
    return (
        <DataBoundary result={result} skeletonRowCount={2}>
            {(member) => (
                <RowGroup>
                    <MemberRow
                        member={member}
                        subtitle={member.email}
                        onPress={() => navigation.push('MemberDetails', { userId: member.id })}
                    />
                    <ConfirmedCallRow
                        callName="unlinkStudent"
                        input={{ studentId: student.id }}
                        values={{ name: student.name, email: member.email }}
                        icon={Unlink}
                    />
                </RowGroup>
            )}
        </DataBoundary>
    );
}

function PersonalCode({ student }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const result = useOpenInvites(student.id);
    const creation = useCall('createInvite', { onError: showErrorToast });
    const input = { role: 'student', studentId: student.id, days: INVITE_MAX_DAYS, uses: 1 };
    return (
        <DataBoundary result={result} skeletonRowCount={1}>
            {([invite]) =>
                invite ? (
                    <InviteCodeCard
                        code={invite.id}
                        studentName={student.name}
                        caption={joinDetails(t('people.invites.personal'), describeExpiry(invite, timezone))}
                    >
                        <RevokeInviteButton code={invite.id} />
                    </InviteCodeCard>
                ) : (
                    <RowGroup>
                        <ActionRow
                            textKey="people.actions.createPersonalCode"
                            icon={KeyRound}
                            isBusy={creation.isPending}
                            onPress={() => creation.run(input)}
                        />
                    </RowGroup>
                )
            }
        </DataBoundary>
    );
}

/** The login that holds the student, or the personal code that lets one take over. */
export default function StudentLogin({ student }) {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('people.student.login')} />
            {student.holderId ? <Holder student={student} /> : <PersonalCode student={student} />}
        </>
    );
}
