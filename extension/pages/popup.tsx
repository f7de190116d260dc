import { companion } from '../../src/constants/copy/companion';
import { home } from '../../src/constants/copy/home';
import PopupPage from '../components/PopupPage';
import SystemThemeProvider from '../components/SystemThemeProvider';
import { mountPage } from './mountPage';

// The browser fits a popup to its content.
document.documentElement.style.height = 'auto';

mountPage(
    <SystemThemeProvider>
        <PopupPage />
    </SystemThemeProvider>,
    { companion, home },
);
