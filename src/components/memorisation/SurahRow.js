import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import { joinDetails } from '../../utils/format';
import { getSurahName } from '../../utils/memorisation/getSurahName';
import { countSurahStatuses, listBarSegments } from '../../utils/memorisation/verseCounts';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import SacredText from '../common/SacredText';
import Touchable from '../common/Touchable';
import NumberTile from './NumberTile';

export default function SurahRow({ summary, surah: { number, arabicName }, onPress }) {
    const { t } = useTranslation();
    const name = getSurahName(number);
    const counts = countSurahStatuses(summary, number);
    const progressText = t('memorisation.verifiedOfTotal', counts);
    const Container = onPress ? Touchable : View;
    return (
        <Container
            aria-label={onPress && joinDetails(name, progressText)}
            onPress={onPress}
            style={styles.row}
        >
            <Row style={styles.names}>
                <NumberTile number={number} tone={counts.verified === counts.total ? 'green' : 'grey'} />
                <Column gap="none" isFlexible>
                    <AppText variant="label">{name}</AppText>
                    <AppText variant="caption">{progressText}</AppText>
                </Column>
                {name !== arabicName && <SacredText maxFontSizeMultiplier={1.2}>{arabicName}</SacredText>}
            </Row>
            <ProgressBar label={name} segments={listBarSegments(counts)} />
        </Container>
    );
}

const styles = StyleSheet.create({
    names: { minHeight: 52 },
    row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
