import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commonText } from '@/text/common';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
    override state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    override render() {
        if (!this.state.hasFailed) return this.props.children;
        return (
            <View style={styles.container}>
                <EmptyState
                    icon="alert-circle-outline"
                    {...commonText.crash}
                    action={{ label: commonText.retry, onPress: () => this.setState({ hasFailed: false }) }}
                />
            </View>
        );
    }
}

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1, justifyContent: 'center', backgroundColor: theme.colors.page },
}));
