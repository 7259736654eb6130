import { recordCall } from './recordCall';

function openPrintDialog(html) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/** The browser's print dialog also saves a PDF, so it stands in for the share sheet too. */
export const documents = {
  async print(html) {
    recordCall('print', html);
    openPrintDialog(html);
  },
  async sharePdf({ html, fileName }) {
    recordCall('sharePdf', { html, fileName });
    openPrintDialog(html);
  },
};
