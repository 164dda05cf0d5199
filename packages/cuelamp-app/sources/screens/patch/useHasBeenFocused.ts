import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Unlike `useIsFocused`, this causes no render when another screen opens on top. */
export function useHasBeenFocused(): boolean {
    const navigation = useNavigation();
    const [hasBeenFocused, setHasBeenFocused] = useState(() => navigation.isFocused());
    useEffect(() => navigation.addListener('focus', () => setHasBeenFocused(true)), [navigation]);
    return hasBeenFocused;
}
