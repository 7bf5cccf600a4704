import { useNavigation } from '@react-navigation/native';
import { ROLES } from '@rehal/functions/domain/people/access';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import School from 'lucide-react-native/icons/school';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import ActionRow from '../../components/people/ActionRow';
import AssignClassesSheet from '../../components/people/AssignClassesSheet';
import ConfirmedCallRow from '../../components/people/ConfirmedCallRow';
import RemoveMemberSheet from '../../components/people/RemoveMemberSheet';
import { useIsOnline } from '../../context/deviceStore';
import { useConfirmedCall } from '../../hooks/useConfirmedCall';
import { useLiveDocument } from '../../hooks/useLiveData';
import { formatList } from '../../utils/format';
import { listNamedRecords } from '../../utils/people/describePeople';

function RoleCard({ member }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const change = useConfirmedCall('changeRole', {
        textKey: 'people.actions.changeRole',
        isDestructive: false,
    });

    function changeRole(role) {
        if (role === member.role || !isOnline) return;
        const values = {
            name: member.displayName,
            role: t(`common.roles.${role}`),
            description: t(`people.member.roleHints.${role}`),
            context: member.role === 'admin' ? 'fromAdmin' : undefined,
        };
        change.run({ userId: member.id, role }, values);
    }

    return (
        <Card>
            <ChipField
                label={t('people.role')}
                hint={t(isOnline ? `people.member.roleHints.${member.role}` : 'common.needsConnection')}
                options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
                value={member.role}
                onChange={changeRole}
            />
        </Card>
    );
}

function HeldStudents({ member }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const students = listNamedRecords(member.studentNames);
    if (students.length === 0) return null;
    return (
        <>
            <SectionHeader title={t('people.member.students')} count={students.length} />
            <RowGroup>
                {students.map(({ id, name }) => (
                    <ListRow
                        key={id}
                        title={name}
                        leading={<Avatar name={name} />}
                        onPress={() => navigation.push('StudentDetails', { studentId: id })}
                    />
                ))}
            </RowGroup>
        </>
    );
}

function ActiveMember({ member }) {
    const { t } = useTranslation();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    return (
        <>
            <RoleCard member={member} />
            {member.role !== 'student' && (
                <RowGroup>
                    <ListRow
                        title={t('people.member.classes')}
                        subtitle={formatList(Object.values(member.classNames)) || t('people.noClass')}
                        leading={<IconTile icon={School} />}
                        onPress={() => setOpenSheet('classes')}
                    />
                </RowGroup>
            )}
            <HeldStudents member={member} />
            <SectionHeader title={t('people.member.access')} tone="grey" />
            <RowGroup>
                <ActionRow
                    textKey="people.actions.removeMember"
                    icon={UserMinus}
                    tone="red"
                    onPress={() => setOpenSheet('remove')}
                />
            </RowGroup>
            {openSheet === 'classes' && <AssignClassesSheet member={member} onClose={closeSheet} />}
            {openSheet === 'remove' && <RemoveMemberSheet member={member} onClose={closeSheet} />}
        </>
    );
}

function RemovedMember({ member }) {
    const { t } = useTranslation();
    return (
        <>
            <Notice tone="amber" message={t('people.member.removedNotice')} />
            <RowGroup>
                <ConfirmedCallRow
                    callName="restoreMember"
                    input={{ userId: member.id }}
                    values={{ name: member.displayName, role: t(`common.roles.${member.role}`) }}
                    icon={RotateCcw}
                />
            </RowGroup>
        </>
    );
}

export default function MemberDetailsScreen({ route }) {
    const { t } = useTranslation();
    const result = useLiveDocument('memberships', route.params.userId);
    return (
        <Screen
            title={result.data?.displayName ?? t('people.member.title')}
            subtitle={result.data?.email}
            result={result}
        >
            {(member) =>
                member.status === 'active' ? (
                    <ActiveMember member={member} />
                ) : (
                    <RemovedMember member={member} />
                )
            }
        </Screen>
    );
}
