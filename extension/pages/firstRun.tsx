import { companion } from '../../src/constants/copy/companion';
import FirstRunPage from '../components/FirstRunPage';
import SystemThemeProvider from '../components/SystemThemeProvider';
import { mountPage } from './mountPage';

mountPage(
    <SystemThemeProvider>
        <FirstRunPage />
    </SystemThemeProvider>,
    { companion },
);
