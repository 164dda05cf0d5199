import { Linking } from 'react-native';
import { Row } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { settingsText } from '@/text/settings';

export function SystemSettingsRow() {
    const [openSettings] = useAction(() => Linking.openSettings());
    return <Row icon="open-outline" title={settingsText.openSystemSettings} titleColor="blue" onPress={openSettings} />;
}
