import { commonText } from '@/text/common';
import { InputBox } from './forms/InputBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({
    label,
    value,
    onChange,
}: {
    label: string;
    value: string;
    onChange(text: string): void;
}) {
    return (
        <InputBox
            isCompact
            role="searchbox"
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            maxLength={200}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon name="search-outline" size={18} color="secondary" />}
            trailing={
                value !== '' && (
                    <IconButton
                        icon="close-circle"
                        size={18}
                        color="secondary"
                        label={commonText.clearSearch}
                        onPress={() => onChange('')}
                    />
                )
            }
        />
    );
}
