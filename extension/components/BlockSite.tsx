import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import Problem from '../../src/components/Problem';
import RowCard from '../../src/components/RowCard';
import Text from '../../src/components/Text';
import { readableDomain } from '../../src/core/domains/host';
import type { SiteOffer } from '../account/blockSite';
import { useRequest } from '../hooks/useRequest';
import { accountChannel } from '../messaging/accountChannel';

interface BlockSiteProps {
    /** The offer is asked for again when this changes. */
    pro: boolean;
    /** The question is open, and needs the status's room: a popup is at most 600 high. */
    asking: boolean;
    onAsk: (asking: boolean) => void;
}

// A popup belongs to one tab for its whole life. A tab that the extension may not see has no address.
const activeUrl = chrome.tabs.query({ active: true, currentWindow: true }).then(([tab]) => tab?.url ?? '');

const BlockSite: FC<BlockSiteProps> = ({ pro, asking, onAsk }) => {
    const { t } = useTranslation('companion');
    const [offer, setOffer] = useState<SiteOffer>();
    const [answered, setAnswered] = useState(false);

    useEffect(() => {
        void activeUrl.then(url => accountChannel.ask('siteOffer', url)).then(setOffer);
    }, [pro]);

    const block = async (domain: string) => {
        setOffer(await accountChannel.ask('blockSite', { url: await activeUrl, domain }));
        setAnswered(true);
        onAsk(false);
    };

    if (!offer) {
        return null;
    }
    if (offer.kind === 'blocked' && answered) {
        return (
            <Box role="alert">
                <RowCard
                    glyph={CircleCheck}
                    glyphColor="green"
                    title={t('site.added')}
                    detail={t('site.addedDetail')}
                />
            </Box>
        );
    }
    if (offer.kind !== 'blockable') {
        return <RowCard glyph={Ban} title={t(`site.${offer.kind}.title`)} detail={t(`site.${offer.kind}.detail`)} />;
    }
    return asking ? (
        <Question {...offer} onBlock={block} onCancel={() => onAsk(false)} />
    ) : (
        <RowCard
            glyph={Ban}
            glyphColor="blue"
            title={t('site.block')}
            detail={readableDomain(offer.site)}
            onPress={() => onAsk(true)}
        />
    );
};

interface QuestionProps {
    site: string;
    subdomain?: string;
    onBlock: (domain: string) => Promise<void>;
    onCancel: () => void;
}

/** A browser cannot take a rule back, so it asks first. */
const Question: FC<QuestionProps> = ({ site, subdomain, onBlock, onCancel }) => {
    const { t } = useTranslation(['companion', 'common']);
    const { run, busy, failed } = useRequest();
    return (
        <Card gap="s" paddingBottom="xs">
            <Box>
                <Text variant="heading">{t('site.ask', { site: readableDomain(site) })}</Text>
                <Text variant="caption">{t('site.undo')}</Text>
            </Box>
            <Problem text={failed && t('common:saveFailed')} />
            <Button
                label={t(subdomain ? 'site.whole' : 'site.confirm')}
                disabled={busy}
                onPress={() => run(() => onBlock(site))}
            />
            {subdomain !== undefined && (
                <Button
                    variant="outline"
                    label={t('site.only', { site: readableDomain(subdomain) })}
                    disabled={busy}
                    onPress={() => run(() => onBlock(subdomain))}
                />
            )}
            <Button variant="quiet" label={t('common:cancel')} onPress={onCancel} />
        </Card>
    );
};

export default BlockSite;
