import '@fontsource-variable/inter';
import './page.css';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { App, type AppPorts } from '../../src';

export function mountApp(ports: AppPorts): void {
  // The Content Security Policy forbids `new Function`, which zod would otherwise try.
  z.config({ jitless: true });
  const root = document.body.appendChild(document.createElement('div'));
  root.id = 'root';
  createRoot(root).render(createElement(App, { ports }));
}
