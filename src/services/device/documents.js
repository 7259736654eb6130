import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// iOS applies these and ignores the `@page` margin, which Android applies.
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function print(html) {
  try {
    await Print.printAsync({ html, margins: IOS_MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog; Android resolves.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/**
 * The receiving app may read a shared file after the sheet has closed, so each PDF, with its
 * passenger data, is deleted only when the next one is made.
 */
function resetShareDirectory() {
  const directory = new Directory(Paths.cache, 'shared-documents');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

function toPdfFileName(fileName) {
  const stem = fileName.replace(/\.pdf$/i, '').replace(/[\s/\\:*?"<>|%#[\]^`{}]+/g, '-');
  return `${stem}.pdf`;
}

async function sharePdf({ html, fileName }) {
  const { uri } = await Print.printToFileAsync({ html, margins: IOS_MARGINS });
  const file = new File(uri);
  await file.move(new File(resetShareDirectory(), toPdfFileName(fileName)));
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const documents = { print, sharePdf };
