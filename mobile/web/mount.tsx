// Draws the app, or the notice that stands in for it.
import type { ComponentProps } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { StartNotice } from './StartNotice';

const root = createRoot(document.getElementById('root') as HTMLElement);

export const showApp = () => root.render(<App />);

export const showNotice = (reason: ComponentProps<typeof StartNotice>['reason']) =>
  root.render(<StartNotice reason={reason} />);
