import { toggleItem } from '@rehal/functions/domain/arrays';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';

/** A row that adds its `record`, { id, name }, to `selectedIds` or takes it out. */
export default function CheckRow({ record, selectedIds, onChange }) {
    const isChecked = selectedIds.includes(record.id);
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            title={record.name}
            trailing={<CheckMark isChecked={isChecked} />}
            onPress={() => onChange(toggleItem(selectedIds, record.id))}
        />
    );
}
