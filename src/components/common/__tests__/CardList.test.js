import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import CardList from '../CardList';

const ITEMS = ['Aisha', 'Bilal', 'Idris'].map((name) => ({ id: name, name }));

function renderList() {
    const renderRow = jest.fn(({ name }) => <Text role="listitem">{name}</Text>);
    const CellWrapper = jest.fn(({ children }) => <View>{children}</View>);
    const buildList = (props) => (
        <CardList items={ITEMS} renderRow={renderRow} CellRendererComponent={CellWrapper} {...props} />
    );
    render(buildList());
    jest.clearAllMocks();
    return { renderRow, CellWrapper, updateList: (props) => screen.rerender(buildList(props)) };
}

const renameBilal = () => ITEMS.map((item) => ({ ...item, name: item.name.replace('Bilal', 'Bilaal') }));
const listShownNames = () => screen.getAllByRole('listitem').map((element) => element.props.children);

beforeEach(() => jest.useFakeTimers());

test('a changed item renders only its own row', () => {
    const { renderRow, updateList } = renderList();

    updateList({ items: renameBilal() });

    expect(renderRow.mock.calls).toEqual([[{ id: 'Bilal', name: 'Bilaal' }, 1]]);
});

test("a changed item does not render FlatList's cell wrappers", () => {
    const { CellWrapper, updateList } = renderList();

    updateList({ items: renameBilal() });

    expect(listShownNames()).toEqual(['Aisha', 'Bilaal', 'Idris']);
    expect(CellWrapper).not.toHaveBeenCalled();
});

test('rows follow removed and reordered items', () => {
    const { updateList } = renderList();

    updateList({ items: [ITEMS[2], ITEMS[0]] });

    expect(listShownNames()).toEqual(['Idris', 'Aisha']);
});
