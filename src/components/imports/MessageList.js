import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import { describeMessage } from '../../utils/imports/messages';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 25;

/** A reading's problems or warnings. Renders nothing if there are none. */
export default function MessageList({ title, tone, messages }) {
    const { t } = useTranslation();
    const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
    if (messages.length === 0) return null;
    return (
        <>
            <SectionHeader title={title} tone={tone} count={messages.length} />
            <Card edgeTone={tone}>
                {messages.slice(0, visibleCount).map((message, index) => (
                    <AppText key={index}>{describeMessage(message, { t, formatDay })}</AppText>
                ))}
                {messages.length > visibleCount && (
                    <Button
                        label={t('common.showMore')}
                        variant="plain"
                        isCompact
                        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                    />
                )}
            </Card>
        </>
    );
}
