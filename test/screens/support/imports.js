import '../../jest/setupTextDecoding';
import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}

export async function previewPastedLines(lines) {
    await pressControl('Paste', 'radio');
    fireEvent.changeText(screen.getByLabelText('Pasted cells'), lines.join('\n'));
    await pressControl('Preview');
}
