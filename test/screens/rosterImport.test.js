import { screen } from '@testing-library/react-native';
import { previewPastedLines } from './support/imports';
import { pressButton, pressByRole } from './support/interactions';
import { CLASS_ID } from './support/records';
import { renderApp } from './support/renderApp';

async function previewRoster(lines, path = 'import-pupils') {
    const importRoster = jest.fn(() => ({}));
    await renderApp({ userId: 'admin', path, calls: { importRoster } });
    await previewPastedLines(lines);
    return importRoster;
}

test('the preview lists the classes to be created, and saves nothing yet', async () => {
    const importRoster = await previewRoster(['Name,Class', 'Aisha Noor,Fiqh', 'Idris Noor,hifz 2']);
    expect(screen.getByText('Fiqh (1)')).toBeOnTheScreen();
    expect(screen.getByLabelText('New classes: 1')).toBeOnTheScreen();
    expect(importRoster).not.toHaveBeenCalled();
});

test('a bad row is named by line and cause', async () => {
    await previewRoster(['Name,Class', 'Aisha Noor,Fiqh', ',Fiqh']);
    expect(screen.getByText('Line 3: The name is missing.')).toBeOnTheScreen();
});

test('a likely duplicate is added only when ticked', async () => {
    await previewRoster(['Name,Class', 'Yusuf Ali,Fiqh']);
    expect(screen.getByRole('button', { name: 'Nobody new to add' })).toBeDisabled();
    await pressByRole('checkbox', /Yusuf Ali/);
    expect(screen.getByRole('button', { name: 'Add 1 student' })).toBeEnabled();
});

test('pupils without a class join the class that the import was opened from', async () => {
    const importRoster = await previewRoster(['Aisha Noor'], `import-pupils?classId=${CLASS_ID}`);
    await pressButton('Add 1 student');
    expect(importRoster.mock.calls[0][0].students).toMatchObject([
        { name: 'Aisha Noor', classNames: ['Hifz 2'] },
    ]);
});

test('a retry after a failure sends the same ids', async () => {
    const importRoster = await previewRoster(['Aisha Noor']);
    importRoster.mockRejectedValueOnce({ code: 'unavailable' });
    await pressButton('Add 1 student');
    await pressButton('Add 1 student');
    expect(importRoster.mock.calls[1]).toEqual(importRoster.mock.calls[0]);
});
