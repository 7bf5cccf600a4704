import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import i18n from '../../i18n/i18n';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';

export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) return this.props.children;
        return (
            <ScreenFrame isCentered>
                <EmptyState
                    icon={CircleAlert}
                    tone="red"
                    title={i18n.t('errors.crashTitle')}
                    message={i18n.t('errors.crashMessage')}
                    actionLabel={i18n.t('common.retry')}
                    onAction={() => this.setState({ hasError: false })}
                />
            </ScreenFrame>
        );
    }
}
