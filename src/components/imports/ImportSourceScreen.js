import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import TextField from '../common/TextField';
import ExampleTable from './ExampleTable';

/** The first step of an import. `importer` comes from useImport. */
export default function ImportSourceScreen({
    importer,
    title,
    icon,
    heading,
    description,
    example,
    startsWithPaste = false,
}) {
    const { t } = useTranslation();
    const { loading, pastedText, setPastedText } = importer;
    const [isPasted, setIsPasted] = useState(startsWithPaste || pastedText !== '');

    function changeMode(value) {
        loading.clearError();
        setIsPasted(value);
    }

    const footer = (
        <>
            <ErrorNotice error={loading.error} />
            <Button
                label={t(isPasted ? 'imports.source.preview' : 'imports.source.chooseFile')}
                icon={isPasted ? undefined : FileUp}
                isBusy={loading.isPending}
                disabled={isPasted && pastedText.trim() === ''}
                onPress={() => loading.run({ isPasted })}
            />
        </>
    );
    return (
        <Screen title={title} footer={footer}>
            <SegmentedControl
                label={t('imports.source.label')}
                options={[
                    { value: false, label: t('imports.source.file') },
                    { value: true, label: t('imports.source.paste') },
                ]}
                value={isPasted}
                onChange={changeMode}
            />
            {isPasted ? (
                <Card>
                    <TextField
                        label={t('imports.source.pasteLabel')}
                        hint={t('imports.source.pasteHint')}
                        value={pastedText}
                        onChange={setPastedText}
                        multiline
                        autoCorrect={false}
                        autoCapitalize="none"
                        style={styles.pasteField}
                    />
                </Card>
            ) : (
                <Card>
                    <Row>
                        <IconTile icon={icon} />
                        <Column isFlexible>
                            <AppText variant="label">{heading}</AppText>
                        </Column>
                    </Row>
                    <AppText tone="secondary">{description}</AppText>
                    <ExampleTable text={example} />
                </Card>
            )}
            <AppText variant="caption" isCentered>
                {t('imports.source.nothingSaved')}
            </AppText>
        </Screen>
    );
}

const styles = StyleSheet.create({
    pasteField: { height: 180 },
});
