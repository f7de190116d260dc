import type { ComponentProps } from 'react';
import type { Root } from 'react-dom/client';
import { interruption } from '../../src/constants/copy/interruption';
import MessageView from '../components/MessageView';
import SystemThemeProvider from '../components/SystemThemeProvider';
import { mountPage } from './mountPage';

export const mountMessage = (props: ComponentProps<typeof MessageView>): Root =>
    mountPage(
        <SystemThemeProvider>
            <MessageView {...props} />
        </SystemThemeProvider>,
        { interruption },
    );
