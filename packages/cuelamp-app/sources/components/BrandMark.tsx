import Svg, { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

export function BrandMark({ size }: { size: number }) {
    const { theme } = useUnistyles();
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            <Path
                d="M80.6 24.3A40 40 0 1 0 80.6 75.7"
                fill="none"
                stroke={theme.colors.text}
                strokeWidth={13}
                strokeLinecap="round"
            />
            <Circle cx={50} cy={50} r={17} fill={theme.colors.brand} />
        </Svg>
    );
}
