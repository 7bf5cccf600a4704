import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

/** `steps` comes from listSetupSteps. */
export default function SetupChecklist({ steps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const doneCount = steps.filter((step) => step.isDone).length;
    return (
        <>
            <SectionHeader
                title={t('dashboard.setup.title')}
                action={
                    <Pill
                        tone="blue"
                        label={t('dashboard.setup.progress', { doneCount, total: steps.length })}
                    />
                }
            />
            <RowGroup>
                {steps.map(({ key, route, params, isDone }) => (
                    <ListRow
                        key={key}
                        title={t(`dashboard.setup.steps.${key}`)}
                        titleTone={isDone ? 'secondary' : 'primary'}
                        subtitle={t(isDone ? 'common.done' : `dashboard.setup.hints.${key}`)}
                        leading={<CheckMark isChecked={isDone} />}
                        onPress={() => navigation.navigate(route, params)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
