import { addNetworkStateListener } from 'expo-network';

export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
}
