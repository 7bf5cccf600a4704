import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';

const Content = memo(
    function Content({ children }) {
        return children;
    },
    (previousProps, nextProps) => !nextProps.isFocused,
);

/** Keeps its last `children` while another screen is in front, and renders the current ones on return. */
export default function FocusedUpdates({ children }) {
    return <Content isFocused={useIsFocused()}>{children}</Content>;
}
