import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { formatDay, joinDetails } from '../../utils/format';
import { describeMessage } from '../../utils/imports/messages';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import { getColumnLabel } from './getColumnLabel';

/** The reading's first open question, if it has one. An answer can settle or raise the later ones. */
export default function QuestionCard({ importer }) {
    const { t } = useTranslation();
    const [question] = importer.reading.questions;
    if (!question) return null;
    return (
        <Card edgeTone="amber">
            <Row>
                <IconTile icon={CircleQuestionMark} tone="amber" />
                <Column isFlexible>
                    <AppText variant="label" aria-live="polite">
                        {describeMessage(question.message, { t, formatDay })}
                    </AppText>
                </Column>
            </Row>
            {question.options.map(({ value, column, reason }) => (
                <Button
                    key={String(value)}
                    label={column ? joinDetails(getColumnLabel(column), column.sample) : t(reason)}
                    variant="secondary"
                    isCompact
                    onPress={() => importer.setChoice(question.choiceName, value)}
                />
            ))}
        </Card>
    );
}
