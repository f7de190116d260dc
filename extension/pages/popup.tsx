import Text from '../../src/components/Text';
import { common } from '../../src/constants/copy/common';
import { companion } from '../../src/constants/copy/companion';
import { mountPage } from './mountPage';

mountPage(<Text variant="title">{common.appName}</Text>, { companion });
