import { Row } from '@/components/Row';
import { sessionText } from '@/text/session';
import { useSessionLabels } from '../useSessionLabels';

/** Read-only without `onPress`. */
export function EngineerRow({ engineerId, onPress }: { engineerId: string | null; onPress?(): void }) {
    const { getEngineerName } = useSessionLabels();
    return (
        <Row
            icon="headset-outline"
            iconColor="violet"
            title={onPress ? sessionText.engineer.assign : sessionText.engineer.label}
            value={engineerId ? getEngineerName({ engineerId }) : sessionText.engineer.none}
            onPress={onPress}
        />
    );
}
