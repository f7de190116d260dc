import { companion } from '../../src/constants/copy/companion';
import FirstRunPage from '../components/FirstRunPage';
import { mountPage } from './mountPage';

mountPage(<FirstRunPage />, { companion });
