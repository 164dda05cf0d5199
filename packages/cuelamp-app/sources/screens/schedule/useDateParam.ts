import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const PARAM_UPDATE_DELAY_MS = 200;

/**
 * The screen's `date` param as state. Writing a param renders the whole navigator, so a new date
 * is drawn from local state first and written to the route after a delay.
 */
export function useDateParam(routeDate: string | undefined) {
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    const [pendingParams, setPendingParams] = useState<{ date: string | undefined }>();

    useEffect(() => {
        if (!pendingParams) return;
        const timer = setTimeout(() => {
            navigation.setParams(pendingParams);
            setPendingParams(undefined);
        }, PARAM_UPDATE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [navigation, pendingParams]);

    const setDate = (date: string | undefined) => setPendingParams({ date });
    return [pendingParams ? pendingParams.date : routeDate, setDate] as const;
}
