import type { PrintHtml } from '../../src/ports/print-html';

const FRAME_ID = 'print-frame';

export const printHtml: PrintHtml = async (html) => {
  // Mobile browsers return from print() before they read the frame, so it stays until the next print.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';

  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
