import { formatAmount } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme';

/** The number of characters that fit at the hero size on a 320-point screen. */
const MAX_HERO_LENGTH = 10;

/** The main amount of a detail screen. */
export function HeroAmount({ cents, color }: { cents: number; color?: ColorName }) {
    const amountText = formatAmount(cents);
    return (
        <AppText
            variant={amountText.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
            color={color}
            maxFontSizeMultiplier={1.3}
        >
            {amountText}
        </AppText>
    );
}
