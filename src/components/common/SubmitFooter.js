import Button from './Button';
import ErrorNotice from './ErrorNotice';

/** A form's main button, with the error of its `action` (from useCall or useAction) above it. */
export default function SubmitFooter({ action, ...buttonProps }) {
    return (
        <>
            <ErrorNotice error={action.error} />
            <Button requiresConnection isBusy={action.isPending} {...buttonProps} />
        </>
    );
}
