import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import Screen from '../common/Screen';

/** The frame of an import's second step: it names the source and leads back to it. */
export default function ImportPreviewScreen({ importer, ...screenProps }) {
    const { t } = useTranslation();
    return (
        <Screen
            title={t('imports.previewTitle')}
            subtitle={importer.source.fileName ?? t('imports.source.pasteLabel')}
            action={
                <Button
                    label={t('imports.source.change')}
                    variant="secondary"
                    isCompact
                    onPress={importer.clearSource}
                />
            }
            {...screenProps}
        />
    );
}
