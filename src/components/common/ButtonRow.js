import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Buttons that share a line, and wrap when large text leaves no room. */
export default function ButtonRow({ children, style }) {
    return (
        <Row gap="sm" isWrapping style={[styles.row, style]}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={styles.cell}>
                    {child}
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
