import { useTranslation } from 'react-i18next';
import EmailForm from '../../components/auth/EmailForm';
import LinkSentCard from '../../components/auth/LinkSentCard';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import ScreenFrame from '../../components/common/ScreenFrame';
import LanguageButtons from '../../components/language/LanguageButtons';
import PrivacyButton from '../../components/privacy/PrivacyButton';
import { useSignIn } from '../../hooks/useSignIn';
import { LAYOUT } from '../../theme/theme';

export default function SignInScreen({ Footer }) {
    const { t } = useTranslation();
    const signIn = useSignIn();
    return (
        <ScreenFrame isCentered maxWidth={LAYOUT.formWidth}>
            <Column gap="xl">
                <Column gap="sm" isCentered>
                    <BrandMark />
                    <AppText role="heading" aria-level={1} variant="title">
                        {t('common.appName')}
                    </AppText>
                    <AppText tone="secondary" isCentered>
                        {t('auth.tagline')}
                    </AppText>
                </Column>
                {signIn.step === 'email' && (
                    <EmailForm
                        hint={t('auth.emailHint')}
                        submitLabel={t('auth.sendLink')}
                        onSubmit={signIn.sendLink}
                        signIn={signIn}
                    />
                )}
                {signIn.step === 'sent' && <LinkSentCard signIn={signIn} />}
                {signIn.step === 'confirm' && (
                    <EmailForm
                        title={t('auth.confirmTitle')}
                        hint={t('auth.confirmMessage')}
                        submitLabel={t('auth.signIn')}
                        onSubmit={signIn.confirmEmail}
                        signIn={signIn}
                    />
                )}
            </Column>
            {signIn.step !== 'email' && (
                <Button label={t('auth.changeEmail')} variant="plain" isCompact onPress={signIn.restart} />
            )}
            <LanguageButtons />
            <PrivacyButton />
            {Footer && <Footer signIn={signIn} />}
        </ScreenFrame>
    );
}
