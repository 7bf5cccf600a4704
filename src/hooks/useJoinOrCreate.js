import {
    codeInputSchema,
    createInstitutionSchema,
    joinWithInviteSchema,
} from '@rehal/functions/domain/people/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { getViewerKey } from '../utils/viewers';
import { useCall } from './useCall';
import { useSchemaForm } from './useSchemaForm';
import { useNamePrefill, useSaveUserName } from './useUserName';

const parentAndChildSchema = joinWithInviteSchema.pick({ displayName: true, studentName: true });
const ownNameSchema = joinWithInviteSchema.pick({ displayName: true });

/** Each look-up of a wrong code counts as a guess, so none is repeated unless the user asks. */
function useInvitePreview(codeText) {
    const { backend } = useServices();
    const input = codeInputSchema.safeParse({ code: codeText }).data;
    return useQuery({
        queryKey: [null, 'invitePreview', input?.code],
        queryFn: input ? () => backend.call('previewInvite', input) : skipToken,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        gcTime: 0,
    });
}

function useSubmission(form, callName) {
    const call = useCall(callName);
    const saveUserName = useSaveUserName();
    useNamePrefill(form);

    async function sendValues(values, onJoined) {
        const response = await call.run(values);
        if (!response) return;
        saveUserName(values.displayName);
        onJoined(getViewerKey(response.institutionId, response.studentId));
    }

    const submit = (onJoined, otherValues) =>
        form.handleSubmit((values) => sendValues({ ...values, ...otherValues }, onJoined))();
    return { form, call, submit };
}

function useJoinForm({ displayName, startsForChild }) {
    const [isForChild, setIsForChild] = useState(startsForChild);
    const codeForm = useSchemaForm(codeInputSchema, { code: '' });
    const code = useWatch({ control: codeForm.control, name: 'code' });
    const preview = useInvitePreview(code);
    const isClassCode = preview.data?.role === 'student' && !preview.data.studentName;
    const schema = isClassCode && isForChild ? parentAndChildSchema : ownNameSchema;
    const form = useSchemaForm(schema, { displayName, studentName: '' });
    const { call, submit: join } = useSubmission(form, 'joinWithInvite');
    const checkCode = codeForm.handleSubmit(() => preview.refetch());
    const submit = (onJoined) => (preview.data ? join(onJoined, { code }) : checkCode());
    const isPending = call.isPending || preview.isFetching;
    return {
        codeForm,
        form,
        call: { ...call, isPending },
        submit,
        preview,
        isClassCode,
        isForChild,
        setIsForChild,
    };
}

function useCreateForm({ displayName }) {
    const timezone = useServices().locale.getDeviceTimeZone();
    const form = useSchemaForm(createInstitutionSchema, { displayName, name: '', type: 'mosque', timezone });
    return useSubmission(form, 'createInstitution');
}

/** The state of JoinOrCreateFields. `submit(onJoined)` calls `onJoined` with the key of the new viewer. */
export function useJoinOrCreate({ displayName = '', startsForChild = false } = {}) {
    const [mode, setMode] = useState('join');
    const join = useJoinForm({ displayName, startsForChild });
    const create = useCreateForm({ displayName });
    const { call, submit } = mode === 'join' ? join : create;
    const isDirty = [join.codeForm, create.form].map((form) => form.formState.isDirty).includes(true);
    return { mode, setMode, join, create, call, submit, isDirty };
}
