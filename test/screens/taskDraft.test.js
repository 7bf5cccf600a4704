import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './support/interactions';
import { CLASS_ID } from './support/records';
import { renderApp } from './support/renderApp';

async function restartApp(path = 'edit-task') {
    screen.unmount();
    return renderApp({ userId: 'teacher', path });
}

beforeEach(async () => {
    await renderApp({ userId: 'teacher', path: 'edit-task' });
    await typeText('Title', 'Read page 12');
    await restartApp();
});

test('a draft survives a restart', () => {
    expect(screen.getByDisplayValue('Read page 12')).toBeOnTheScreen();
});

test('a draft is not restored in an editor that was opened for a class', async () => {
    await restartApp(`edit-task?classId=${CLASS_ID}`);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test.each(['Assign task', 'Discard'])('a draft is gone after "%s"', async (label) => {
    await pressButton(label);
    await restartApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.queryByText('This is your unsaved draft.')).toBeNull();
});

test('a task written after Discard does not overwrite one whose response was lost', async () => {
    const { backend } = await restartApp();
    backend.commit.mockRejectedValueOnce({ code: 'unavailable' });
    await pressButton('Assign task');

    await pressButton('Discard');
    await typeText('Title', 'Learn the adhan');
    await pressButton('Assign task');

    const [firstWrite, secondWrite] = backend.commit.mock.calls.flatMap(([, writes]) => writes);
    expect(secondWrite.id).not.toBe(firstWrite.id);
});
