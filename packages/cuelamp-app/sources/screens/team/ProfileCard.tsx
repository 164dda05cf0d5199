import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Initials } from '@/components/Initials';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { teamText } from '@/text/team';

interface ProfileCardProps {
    memberId: string;
    name: string;
    email: string | null | undefined;
    onRename?(): void;
}

export function ProfileCard({ memberId, name, email, onRename }: ProfileCardProps) {
    return (
        <Section isPadded>
            <Inline gap="md">
                <Initials id={memberId} name={name} size={60} />
                <View style={styles.texts}>
                    <AppText variant="title" numberOfLines={3}>
                        {name}
                    </AppText>
                    {email ? (
                        <AppText variant="detail" color="secondary" selectable>
                            {email}
                        </AppText>
                    ) : null}
                </View>
                {onRename && (
                    <IconButton icon="create-outline" color="blue" label={teamText.member.rename} onPress={onRename} />
                )}
            </Inline>
        </Section>
    );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
