import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const DRAG_ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 40;

/** Moves its children with a horizontal drag, and pages by one week when the drag is long enough. */
export function WeekSwipeArea({
    onChangeWeek,
    children,
}: {
    onChangeWeek(weekCount: number): void;
    children: ReactNode;
}) {
    const [translateX] = useState(() => new Animated.Value(0));
    const { panHandlers } = useMemo(
        () =>
            PanResponder.create({
                onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
                    Math.abs(dx) > Math.max(DRAG_ACTIVATION_DISTANCE, Math.abs(dy)),
                onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
                onPanResponderRelease: (_event, { dx }) => {
                    translateX.setValue(0);
                    if (Math.abs(dx) >= PAGE_CHANGE_DISTANCE) onChangeWeek(dx < 0 ? 1 : -1);
                },
                onPanResponderTerminate: () => translateX.setValue(0),
            }),
        [onChangeWeek, translateX],
    );
    return (
        <View {...panHandlers} style={styles.area}>
            <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The negative margin leaves each of seven days a 44-point target on a 320-point screen.
    area: { marginHorizontal: -10, overflow: 'hidden', _web: { touchAction: 'pan-y', userSelect: 'none' } },
});
