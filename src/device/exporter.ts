import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_PT } from '@/src/export/cueSheet/stylesheet';
import { type Exporter, GPX_MIME_TYPE } from '@/src/services/documents';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes its output. */
const PRINT_DIRECTORY_NAME = 'Print';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

async function renderPdf(html: string): Promise<File> {
  const [{ regionCode }] = getLocales();
  const { uri } = await printToFileAsync({
    html,
    ...(LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_SIZE_PT : A4_SIZE_PT),
    // iOS takes its margins from here, and Android from the stylesheet's @page rule.
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    textZoom: 100,
  });
  return new File(uri);
}

/** A shared file is not deleted at once: on Android the receiver can read it after the sheet closes. */
export function createExporter(): Exporter {
  return {
    async shareGpx(fileName, xml) {
      const file = prepareExportFile(fileName);
      file.write(xml);
      await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: 'com.topografix.gpx' });
    },

    async sharePdf(fileName, html) {
      const renderedFile = await renderPdf(html);
      const file = prepareExportFile(fileName);
      await renderedFile.move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async deleteAllExports() {
      for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
