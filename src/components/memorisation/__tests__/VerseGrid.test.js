import { render } from '@testing-library/react-native';
import '../../../i18n/i18n';
import Touchable from '../../common/Touchable';
import VerseGrid from '../VerseGrid';

jest.mock('../../common/Touchable', () => jest.fn(() => null));
jest.useFakeTimers();

const STATUSES = Array(286).fill('not_started');
const selectVerse = jest.fn();

function listRerenderedLabels(changedProps) {
    const props = { statuses: STATUSES, selection: null, onSelectVerse: selectVerse };
    const { rerender } = render(<VerseGrid {...props} />);
    Touchable.mockClear();
    rerender(<VerseGrid {...props} {...changedProps} />);
    return Touchable.mock.calls.map(([cellProps]) => cellProps['aria-label']);
}

test('a selection renders only its own cells', () => {
    expect(listRerenderedLabels({ selection: { fromVerse: 2, toVerse: 3 } })).toEqual([
        'Verse 2, Not started',
        'Verse 3, Not started',
    ]);
});

test('a new status renders only its own cell', () => {
    expect(listRerenderedLabels({ statuses: STATUSES.with(4, 'learning') })).toEqual(['Verse 5, Learning']);
});
