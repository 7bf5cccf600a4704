import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';

/** Text that a person wrote, under a label. Renders nothing without `text`. */
export default function TextCard({ label, text, edgeTone }) {
    if (!text) return null;
    return (
        <Card edgeTone={edgeTone}>
            <Column gap="xs">
                <AppText variant="captionStrong" tone={edgeTone ?? 'secondary'}>
                    {label}
                </AppText>
                <AppText selectable>{text}</AppText>
            </Column>
        </Card>
    );
}
