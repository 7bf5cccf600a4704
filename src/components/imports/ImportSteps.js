import ErrorNotice from '../common/ErrorNotice';
import ImportPreviewScreen from './ImportPreviewScreen';
import ImportSourceScreen from './ImportSourceScreen';
import SheetField from './SheetField';

/** Asks for a file or pasted cells, and renders `children` once they have been read. */
export default function ImportSteps({ importer, children, ...sourceProps }) {
    if (!importer.source) return <ImportSourceScreen importer={importer} {...sourceProps} />;
    if (importer.reading) return children;
    return (
        <ImportPreviewScreen importer={importer}>
            <ErrorNotice error={importer.readingError} />
            <SheetField importer={importer} />
        </ImportPreviewScreen>
    );
}
