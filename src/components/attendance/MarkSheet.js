import { EXCUSE_REASON_MAX_LENGTH } from '@rehal/functions/domain/attendance/schemas';
import { MARKED_STATUSES } from '@rehal/functions/domain/attendance/statuses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import RecordHistory from './RecordHistory';

/** Sets one student's status, and shows the record's history. Only an excusal needs a second tap. */
export default function MarkSheet({ row, session, onMark, onClose }) {
    const { t } = useTranslation();
    const [isExcusing, setIsExcusing] = useState(row.status === 'excused');
    const [reason, setReason] = useState(row.reason ?? '');
    const isReasonTooLong = reason.trim().length > EXCUSE_REASON_MAX_LENGTH;

    function saveMark(fields) {
        onMark({ studentId: row.id, name: row.name, ...fields });
        onClose();
    }

    const footer = isExcusing && (
        <Button
            label={t('attendance.session.markExcused')}
            disabled={isReasonTooLong}
            onPress={() => saveMark({ status: 'excused', reason: reason.trim() })}
        />
    );
    return (
        <Sheet title={row.name} onClose={onClose} footer={footer}>
            <SegmentedControl
                label={t('attendance.columns.status')}
                options={MARKED_STATUSES.map((status) => ({
                    value: status,
                    label: t(`attendance.statuses.${status}`),
                }))}
                value={isExcusing ? 'excused' : row.status}
                onChange={(status) => (status === 'excused' ? setIsExcusing(true) : saveMark({ status }))}
            />
            {isExcusing && (
                <TextField
                    label={t('attendance.session.reason')}
                    hint={t('attendance.session.reasonHint')}
                    error={
                        isReasonTooLong
                            ? t('validation.tooLong', { maximum: EXCUSE_REASON_MAX_LENGTH })
                            : null
                    }
                    value={reason}
                    onChange={setReason}
                />
            )}
            <RecordHistory history={row.history} session={session} />
        </Sheet>
    );
}
