import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

export default function Skeleton({ rowCount = 3 }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    return (
        <Column accessible role="progressbar" aria-label={t('common.loading')}>
            {Array.from({ length: rowCount }, (_, index) => (
                <Card key={index}>
                    <Row>
                        <View style={[styles.block, styles.tile]} />
                        <Column gap="sm" isFlexible>
                            <View style={[styles.block, styles.title]} />
                            <View style={[styles.block, styles.subtitle]} />
                        </Column>
                    </Row>
                </Card>
            ))}
        </Column>
    );
}

const createStyles = ({ tones }) =>
    StyleSheet.create({
        block: { borderRadius: RADIUS.control, backgroundColor: tones.grey.tint },
        tile: { width: 40, height: 40 },
        title: { width: '60%', height: 14 },
        subtitle: { width: '35%', height: 10 },
    });
