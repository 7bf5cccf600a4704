import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

const PARAGRAPH_KEYS_BY_SECTION = {
    stored: ['login', 'pupil', 'staff', 'host'],
    readers: ['pupil', 'remembrance', 'members', 'exports'],
    device: ['copy', 'camera'],
    deletion: ['retention', 'account', 'pupil', 'backups'],
};

/** docs/privacy.md has the same text, and test/screens/privacy.test.js keeps the two equal. */
export default function PrivacyText() {
    const { t } = useTranslation();
    return (
        <>
            <AppText testID="privacy-paragraph">{t('privacy.summary')}</AppText>
            {Object.entries(PARAGRAPH_KEYS_BY_SECTION).map(([section, paragraphKeys]) => (
                <Fragment key={section}>
                    <SectionHeader title={t(`privacy.${section}.title`)} />
                    <Card>
                        {paragraphKeys.map((key) => (
                            <AppText key={key} testID="privacy-paragraph">
                                {t(`privacy.${section}.${key}`)}
                            </AppText>
                        ))}
                    </Card>
                </Fragment>
            ))}
        </>
    );
}
