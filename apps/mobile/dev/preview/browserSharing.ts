import type { OutgoingFile, SharingService } from '../../src/services/sharing';

/** Downloads text, and opens the print view of a PDF in a new tab. */
function deliverFile({ name, mimeType, content }: OutgoingFile): void {
  if ('uri' in content) {
    const printWindow = window.open(content.uri);
    if (!printWindow) throw new Error(`the browser blocked the print window of "${name}"`);
    // An open print dialog would keep Playwright from printing the page itself.
    if (!navigator.webdriver) printWindow.addEventListener('load', () => printWindow.print());
    return;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.text], { type: mimeType }));
  link.download = name;
  link.click();
}

export const browserSharing: SharingService = {
  shareFile: async file => deliverFile(file),
  saveToDirectory: async file => {
    deliverFile(file);
    return true;
  },
};
