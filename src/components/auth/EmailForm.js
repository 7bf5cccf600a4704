import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import TextField from '../common/TextField';

// Catches typing slips only. Firebase validates the address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export default function EmailForm({ title, hint, submitLabel, onSubmit, signIn }) {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const email = text.trim().toLowerCase();
    const isValid = EMAIL_PATTERN.test(email);

    function submitEmail() {
        setWasSubmitted(true);
        if (isValid) onSubmit(email);
    }

    return (
        <Card>
            {title ? <AppText variant="heading">{title}</AppText> : null}
            <ErrorNotice error={signIn.error} />
            <TextField
                label={t('auth.email')}
                hint={hint}
                error={wasSubmitted && !isValid ? t('auth.errors.invalidEmail') : null}
                value={text}
                onChange={setText}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submitEmail}
            />
            <Button label={submitLabel} isBusy={signIn.isPending} onPress={submitEmail} />
        </Card>
    );
}
