import { splitIntoChunks } from '@rehal/functions/domain/arrays';
import { JUZ_NUMBERS, listJuzPassages } from '@rehal/functions/domain/memorisation/quran';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import { countStatuses, formatVerifiedPercent } from '../../utils/memorisation/verseCounts';
import Card from '../common/Card';
import Row from '../common/Row';
import GridCell, { GRID_COLUMN_COUNT } from './GridCell';

function getTone({ verified, total }) {
    if (verified === total) return 'green';
    return verified > 0 ? 'blue' : 'grey';
}

export default function JuzGrid({ summary, selectedJuz, onSelectJuz }) {
    const { t } = useTranslation();

    function renderCell(juz) {
        const counts = countStatuses(summary, listJuzPassages(juz));
        const percent = formatVerifiedPercent(counts);
        return (
            <GridCell
                key={juz}
                role="radio"
                number={juz}
                label={t('memorisation.list.juzLabel', { juz, percent })}
                tone={getTone(counts)}
                detail={counts.verified > 0 ? percent : null}
                isSelected={juz === selectedJuz}
                onPress={onSelectJuz}
            />
        );
    }

    return (
        <Card isPadded={false} role="radiogroup" aria-label={t('memorisation.list.juz')} style={styles.card}>
            {splitIntoChunks(JUZ_NUMBERS, GRID_COLUMN_COUNT).map((juzNumbers) => (
                <Row key={juzNumbers[0]} gap="none">
                    {juzNumbers.map(renderCell)}
                </Row>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.md },
});
