import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import SuggestButton from '../../components/player/SuggestButton';
import { isGuessFromName } from '../../core/matching/causes';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectMatcher } from '../../store/protection/matcher';
import { suggestAllowing } from '../../store/protection/suggestions';

interface NotAdultSiteActionProps {
    url: string;
}

const NotAdultSiteAction: FC<NotAdultSiteActionProps> = ({ url }) => {
    const { t } = useTranslation('visit');
    const dispatch = useAppDispatch();
    const { cause, domain } = useAppSelector(selectMatcher).matchUrl(url);
    return domain !== null && isGuessFromName(cause) ? (
        <SuggestButton textOf={status => t(`suggest.${status}`)} onSuggest={() => dispatch(suggestAllowing(domain))} />
    ) : null;
};

export default NotAdultSiteAction;
