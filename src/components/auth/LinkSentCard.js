import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../context/feedbackStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import TextField from '../common/TextField';

function PasteLinkForm({ signIn }) {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    // Mail apps wrap a long link, and some put it in angle brackets.
    const submitLink = () => signIn.openLink(text.replace(/[\s<>]/g, ''));
    return (
        <>
            <TextField
                label={t('auth.link')}
                hint={t('auth.linkHint')}
                value={text}
                onChange={setText}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                onSubmitEditing={submitLink}
            />
            <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={submitLink} />
        </>
    );
}

export default function LinkSentCard({ signIn }) {
    const { t } = useTranslation();
    const [isPasting, setIsPasting] = useState(false);

    async function sendNewLink() {
        if (await signIn.sendLink(signIn.pendingEmail)) showToast(t('auth.newLinkSent'));
    }

    return (
        <Card>
            <Row>
                <IconTile icon={MailCheck} tone="green" />
                <AppText variant="heading">{t('auth.sentTitle')}</AppText>
            </Row>
            <AppText tone="secondary">{t('auth.sentMessage', { email: signIn.pendingEmail })}</AppText>
            <ErrorNotice error={signIn.error} />
            {isPasting ? (
                <PasteLinkForm signIn={signIn} />
            ) : (
                <Button
                    label={t('auth.pasteLink')}
                    icon={ClipboardPaste}
                    variant="secondary"
                    onPress={() => setIsPasting(true)}
                />
            )}
            <Button
                label={t('auth.sendNewLink')}
                variant="secondary"
                isBusy={signIn.isPending && !isPasting}
                onPress={sendNewLink}
            />
        </Card>
    );
}
