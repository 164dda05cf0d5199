import { useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { todayText } from '@/text/today';
import type { TodaySectionProps } from './TodaySheet';
import { useAttentionItems } from './useAttentionItems';

/** A longer list starts collapsed, so that it cannot push the on-shift list out of reach. */
const COLLAPSED_ITEM_COUNT = 5;

export function AttentionSection(props: TodaySectionProps) {
    const items = useAttentionItems(props);
    const [isExpanded, setIsExpanded] = useState(false);
    if (items.length === 0) return null;

    const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
    const hiddenCount = items.length - visibleItems.length;
    return (
        <Section title={todayText.attention.title} accessory={String(items.length)}>
            {visibleItems.map(({ key, icon, title, subtitle, actionLabel, onPress }) => (
                <Row
                    key={key}
                    icon={icon}
                    iconColor="amber"
                    title={title}
                    subtitle={subtitle}
                    action={
                        <Button
                            size="small"
                            variant="secondary"
                            label={actionLabel}
                            accessibilityLabel={`${actionLabel}: ${title}`}
                            onPress={onPress}
                        />
                    }
                />
            ))}
            {hiddenCount > 0 && (
                <Row
                    icon="chevron-down"
                    title={todayText.attention.showAll(hiddenCount)}
                    titleColor="blue"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </Section>
    );
}
