import { formatInviteCode } from '@rehal/functions/domain/people/inviteCode';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useShare } from '../../hooks/useShare';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';

/** `studentName` marks a personal code. */
export default function InviteCodeCard({ code, caption, studentName, children }) {
    const { t } = useTranslation();
    const { institution } = useViewer();
    const { copyText, shareText } = useShare();
    const formattedCode = formatInviteCode(code);
    const message = t(studentName ? 'people.invites.personalMessage' : 'people.invites.message', {
        institution: institution.name,
        name: studentName,
        code: formattedCode,
    });
    return (
        <Card>
            <AppText
                testID="invite-code"
                variant="figure"
                tone="blue"
                isCentered
                selectable
                maxFontSizeMultiplier={1.2}
            >
                {formattedCode}
            </AppText>
            <AppText variant="caption" isCentered>
                {caption}
            </AppText>
            <ButtonRow>
                <Button
                    label={t('common.copy')}
                    icon={Copy}
                    variant="secondary"
                    isCompact
                    onPress={() => copyText(formattedCode)}
                />
                <Button
                    label={t('common.share')}
                    icon={Share2}
                    variant="secondary"
                    isCompact
                    onPress={() => shareText(message)}
                />
            </ButtonRow>
            {children}
        </Card>
    );
}
