import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import Column from './Column';

/** `first` beside `second` in a wide window, and above it on a phone. */
export default function SplitColumns({ first, second }) {
    const isWide = useIsWide();
    return (
        <Column gap={isWide ? 'xl' : 'md'} style={isWide && styles.wide}>
            <Column isFlexible={isWide}>{first}</Column>
            {second ? <Column isFlexible={isWide}>{second}</Column> : null}
        </Column>
    );
}

const styles = StyleSheet.create({
    wide: { flexDirection: 'row' },
});
