import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

export async function pressByRole(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}

export function pressButton(name) {
    return pressByRole('button', name);
}

export async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushUpdates();
}
