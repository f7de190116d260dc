import { useTranslation } from 'react-i18next';
import type { SkippedItem } from '../../core/protection/listItems';
import { MAX_LIST_MEGABYTES, type ListRefusal } from '../../core/protection/readList';
import { LIMITS } from '../../core/records/vocabulary';
import { quotable } from './siteText';

const MOST_NAMED = 3;

/** Says why a list, or some of its entries, cannot be added. */
export const useListWording = () => {
    const { t } = useTranslation('blockList');
    return {
        refused: (refusal: ListRefusal | 'unreadable') =>
            t(`refusals.${refusal}`, { limit: LIMITS.rules, megabytes: MAX_LIST_MEGABYTES }),
        full: (count: number) => t('full', { limit: LIMITS.rules, count }),
        skipped: (items: readonly SkippedItem[]) =>
            [
                ...items
                    .slice(0, MOST_NAMED)
                    // Joined here, because i18next would take braces in the user's text for its own.
                    .map(
                        ({ text, problem }) => `${t('add.quote', { text: quotable(text) })} ${t(`causes.${problem}`)}`,
                    ),
                ...(items.length > MOST_NAMED ? [t('add.more', { count: items.length - MOST_NAMED })] : []),
            ].join('\n'),
    };
};
