import { useConfirmedCall } from '../../hooks/useConfirmedCall';
import ActionRow from './ActionRow';

/** Asks, then runs the callable `callName`. Its text is the i18n group people.actions.<callName>. */
export default function ConfirmedCallRow({ callName, input, values, icon, tone, onDone }) {
    const textKey = `people.actions.${callName}`;
    const call = useConfirmedCall(callName, { textKey, isDestructive: tone === 'red' });

    async function runCall() {
        if (await call.run(input, values)) onDone?.();
    }

    return <ActionRow textKey={textKey} icon={icon} tone={tone} isBusy={call.isPending} onPress={runCall} />;
}
