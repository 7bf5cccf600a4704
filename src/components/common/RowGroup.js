import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card holding a few rows, with dividers. A list that can grow long belongs in CardList. */
export default function RowGroup({ children, edgeTone }) {
    return (
        <Card isPadded={false} edgeTone={edgeTone}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}
