import { set, useForm } from 'react-hook-form';
import { describeIssue } from '../utils/describeIssue';

function validateValues(schema, values) {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    // Reversed, so that each field keeps its first issue.
    for (const issue of [...result.error.issues].reverse()) {
        set(errors, issue.path.join('.'), { type: issue.code, message: describeIssue(issue) });
    }
    return { values: {}, errors };
}

/** react-hook-form, validated by the zod schema that the server also uses, with translated messages. */
export function useSchemaForm(schema, defaultValues) {
    return useForm({ defaultValues, resolver: (values) => validateValues(schema, values) });
}

/** The `values` that the user changed. Saving the others would undo changes made since the form opened. */
export function pickChangedValues(form, values) {
    const { defaultValues } = form.formState;
    const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]);
    return Object.fromEntries(Object.entries(values).filter(isChanged));
}
