import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds a field component, TextField by default, to the value `name` of a useSchemaForm form. */
export default function FormField({ form, name, as: Field = TextField, ...fieldProps }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const { value, onChange, ref: inputRef } = field;
    return (
        <Field
            value={value}
            onChange={onChange}
            inputRef={inputRef}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
