import { useEffect, useState, type CSSProperties, type FC } from 'react';
import type { SiteViewProps } from '../../../src/types/views';

/** Contacts nothing: it shows the address that a phone would load, with two links to follow from it. */
const SiteView: FC<SiteViewProps> = ({ url, mayLoad, onLoaded }) => {
    const [shown, setShown] = useState(url);
    useEffect(onLoaded, [onLoaded]);
    const follow = (target: string) => {
        const next = new URL(target, shown).href;
        return mayLoad(next, true) && setShown(next);
    };
    return (
        <div style={page}>
            <p>On a phone, the web view shows {shown}</p>
            <button style={link} onClick={() => follow('/next')}>
                Next page of this site
            </button>
            <button style={link} onClick={() => follow('https://news.example/')}>
                A site that is not listed
            </button>
        </div>
    );
};

const page: CSSProperties = {
    flex: 1,
    padding: 16,
    background: '#FFFFFF',
    color: '#1E1E1E',
    colorScheme: 'light',
    fontFamily: 'sans-serif',
    overflowWrap: 'anywhere',
};
const link: CSSProperties = { display: 'block', minHeight: 44, marginBottom: 10 };

export default SiteView;
