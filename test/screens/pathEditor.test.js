import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './support/interactions';
import { listWrites } from './support/listWrites';
import { renderApp } from './support/renderApp';
import { PATH, PATH_RECORDS } from './support/taskRecords';

const renderEditor = () =>
    renderApp({ userId: 'teacher', path: `edit-path/${PATH.id}`, records: PATH_RECORDS });

describe('the path editor', () => {
    async function saveStepIds(backend) {
        await pressButton('Save path');
        return listWrites(backend, 'paths')[0].data.steps.map(({ id }) => id);
    }

    test('reorders steps and keeps their ids', async () => {
        const { backend } = await renderEditor();

        await pressButton('Move step 3 up');

        expect(await saveStepIds(backend)).toEqual(['step-1', 'step-3', 'step-2']);
    });

    test('keeps an unsaved order through a restart', async () => {
        await renderEditor();
        await pressButton('Move step 1 down');
        screen.unmount();

        const { backend } = await renderEditor();

        expect(await saveStepIds(backend)).toEqual(['step-2', 'step-1', 'step-3']);
    });

    test('restores a removed step with Undo', async () => {
        const { backend } = await renderEditor();
        await pressButton('Remove step 2');
        expect(screen.queryByDisplayValue('The positions')).toBeNull();

        await pressButton('Undo');

        expect(await saveStepIds(backend)).toEqual(['step-1', 'step-2', 'step-3']);
    });

    test('opens a collapsed step that has an error', async () => {
        await renderEditor();
        await pressButton('Show details of step 1');
        await typeText('Points', '101');
        await pressButton('Hide details of step 1');

        await pressButton('Save path');

        expect(screen.getByText('Use 100 or less')).toBeOnTheScreen();
    });
});
