import { LAYOUT } from '../../theme/theme';
import DataBoundary from './DataBoundary';
import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';
import SyncStatus from './SyncStatus';

/**
 * A screen inside the navigator. With `result`, from a data hook, `children` is a function of its data
 * (see DataBoundary). A screen with its own DataBoundary passes `headerResult`, for the updating marker.
 * `action` sits in the header, `footer` holds the main action, and `isWide` is for office screens.
 */
export default function Screen({
    title,
    subtitle,
    action,
    result,
    headerResult = result,
    isScrollable = true,
    isWide = false,
    showsOfflineNotice = true,
    children,
    ...frameProps
}) {
    const header = (
        <>
            <ScreenHeader
                title={title}
                subtitle={subtitle}
                action={action}
                isUpdating={Boolean(headerResult?.data) && headerResult.isStale && !headerResult.error}
            />
            <SyncStatus
                showsOfflineNotice={showsOfflineNotice}
                refreshError={result?.data ? result.error : null}
                onRetry={result?.retry}
            />
        </>
    );
    return (
        <ScreenFrame
            header={header}
            isScrollable={isScrollable}
            maxWidth={isWide ? LAYOUT.wideColumnWidth : LAYOUT.columnWidth}
            {...frameProps}
        >
            {result ? (
                <DataBoundary result={result} hasGutter={!isScrollable}>
                    {children}
                </DataBoundary>
            ) : (
                children
            )}
        </ScreenFrame>
    );
}
