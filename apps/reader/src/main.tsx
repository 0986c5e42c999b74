import './services/configureZod';
import './styles/fonts.css';
import './styles/base.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { initializeI18n } from './i18n/i18n';
import { createReaderApi } from './services/readerApi';
import { applyDesignTokens } from './styles/applyDesignTokens';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

// The path is /r/<inviteId>.
const inviteId = location.pathname.split('/')[2] ?? '';

applyDesignTokens();
initializeI18n();
createRoot(rootElement).render(
  <StrictMode>
    <App api={createReaderApi(inviteId)} />
  </StrictMode>,
);
