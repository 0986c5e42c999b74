import type { ReactElement, ReactNode } from 'react';

import { LanguagePicker } from './LanguagePicker';
import { LanternMark } from './LanternMark';
import './MessagePage.css';

interface MessagePageProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function MessagePage({ title, message, children }: MessagePageProps): ReactElement {
  return (
    <div className="message-page">
      <header>
        <LanguagePicker />
      </header>
      <main>
        <div className="message-ring">
          <LanternMark size={48} />
        </div>
        <h1>{title}</h1>
        <p>{message}</p>
        {children}
      </main>
    </div>
  );
}
