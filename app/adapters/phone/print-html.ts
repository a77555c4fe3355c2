import { generatePDF } from 'react-native-html-to-pdf';
import type { PrintHtml } from '../../src/ports/print-html';
import { shareFile } from './save-file';

export const printHtml: PrintHtml = async (html) => {
  const { filePath } = await generatePDF({ html, fileName: 'Document', bgColor: '#ffffff' });
  await shareFile(filePath);
};
