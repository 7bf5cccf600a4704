import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useInstitution, useSwitchViewer } from '../../hooks/useViewers';
import Avatar from '../common/Avatar';
import CheckMark from '../common/CheckMark';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** One of the login's children or staff roles. Pressing it switches the whole app to that viewer. */
export default function ViewerRow({ viewer, onPress }) {
    const { t } = useTranslation();
    const isCurrent = useViewer().key === viewer.key;
    const institution = useInstitution(viewer.institutionId).data;
    const switchViewer = useSwitchViewer();
    const studentName = viewer.membership.studentNames[viewer.studentId];

    function selectRow() {
        onPress?.();
        if (!isCurrent) switchViewer(viewer.key);
    }

    return (
        <ListRow
            role="radio"
            aria-checked={isCurrent}
            title={studentName ?? t(`common.roles.${viewer.view}`)}
            subtitle={institution?.name ?? t('common.needsConnection')}
            leading={studentName ? <Avatar name={studentName} /> : <IconTile icon={Shield} tone="violet" />}
            trailing={<CheckMark isChecked={isCurrent} />}
            // Without its institution a viewer has no screens, and so no way to switch back.
            disabled={!institution}
            onPress={selectRow}
        />
    );
}
