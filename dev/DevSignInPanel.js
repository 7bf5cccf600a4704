import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useState } from 'react';
import AppText from '../src/components/common/AppText';
import Button from '../src/components/common/Button';
import Card from '../src/components/common/Card';
import ErrorNotice from '../src/components/common/ErrorNotice';
import Notice from '../src/components/common/Notice';
import Row from '../src/components/common/Row';
import SectionHeader from '../src/components/common/SectionHeader';
import { useServices } from '../src/context/ServicesContext';
import { useAction } from '../src/hooks/useAction';
import { fetchSignInLink } from '../test/emulators/mailbox';
import { getOrigin } from './emulatorAddresses';
import { SAMPLE_LOGINS } from './sampleSchool/logins.mjs';

function Mailbox({ signIn }) {
    const { pendingEmail, isPending } = signIn;
    const [link, setLink] = useState(null);

    useEffect(() => {
        if (!isPending) fetchSignInLink(getOrigin('auth'), pendingEmail).then(setLink, () => setLink(null));
    }, [pendingEmail, isPending]);

    if (!link) return <AppText variant="caption">No unused link has been sent to this address.</AppText>;
    return (
        <>
            <AppText variant="caption">
                No e-mail is sent in development. This is the link that it would hold.
            </AppText>
            <AppText variant="caption" tone="blue" numberOfLines={2} selectable>
                {link}
            </AppText>
            <Button label="Open the link" icon={Inbox} onPress={() => signIn.openLink(link)} />
        </>
    );
}

function SampleLogins() {
    const { auth } = useServices();
    const login = useAction(async (email) => {
        const response = await fetch(getOrigin('sampleSchool'), { method: 'POST' });
        if (!response.ok) throw new Error(`The sample school server returned status ${response.status}`);
        await auth.sendSignInLink(email);
        await auth.signInWithLink(email, await fetchSignInLink(getOrigin('auth'), email));
    });
    return (
        <>
            <AppText variant="caption">Or look round a sample school as:</AppText>
            <Row gap="sm" isWrapping>
                {Object.values(SAMPLE_LOGINS).map(({ label, email }) => (
                    <Button
                        key={email}
                        label={label}
                        variant="secondary"
                        isCompact
                        disabled={login.isPending}
                        onPress={() => login.run(email)}
                    />
                ))}
            </Row>
            {login.isPending && (
                <Notice message="Preparing the sample school. The first time takes up to a minute." />
            )}
            <ErrorNotice error={login.error} />
        </>
    );
}

export default function DevSignInPanel({ signIn }) {
    if (signIn.step === 'confirm') return null;
    return (
        <>
            <SectionHeader title="Development" tone="amber" />
            <Card>{signIn.step === 'sent' ? <Mailbox signIn={signIn} /> : <SampleLogins />}</Card>
        </>
    );
}
