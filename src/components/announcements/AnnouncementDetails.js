import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useClass } from '../../hooks/useClasses';
import { useToday } from '../../hooks/useClock';
import { useHeldStudent } from '../../hooks/useViewers';
import { joinDetails } from '../../utils/format';
import { formatSentTime } from '../../utils/notifications/formatSentTime';
import AppText from '../common/AppText';

function DetailsText({ announcement, audienceName }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const today = useToday();
    return (
        <AppText variant="caption">
            {joinDetails(
                announcement.classId ? audienceName : t('announcements.everyone'),
                formatSentTime(announcement.publishedAt, timezone, today),
                announcement.editedAt && t('announcements.edited'),
            )}
        </AppText>
    );
}

// A student cannot read a class, so its name comes from their enrolment.
function StudentDetails({ announcement }) {
    const student = useHeldStudent(useViewer()).data;
    const enrolment = student?.enrolments.find(({ classId }) => classId === announcement.classId);
    return <DetailsText announcement={announcement} audienceName={enrolment?.className} />;
}

function StaffDetails({ announcement }) {
    const schoolClass = useClass(announcement.classId).data;
    return <DetailsText announcement={announcement} audienceName={schoolClass?.name} />;
}

/** One line that says whom an announcement is for and when it was published. */
export default function AnnouncementDetails({ announcement }) {
    const Details = useViewer().view === 'student' ? StudentDetails : StaffDetails;
    return <Details announcement={announcement} />;
}
