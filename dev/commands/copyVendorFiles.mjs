// Copies the files that the preview loads at run time to dev/public/vendor, served as /vendor.
import { cpSync } from 'node:fs';
import path from 'node:path';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const vendorDirectory = path.join(projectDirectory, 'dev/public/vendor');

const SOURCE_PATHS = [
  'dev/certificates',
  'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'node_modules/pdfjs-dist/legacy/build/pdf.min.mjs',
  'node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'node_modules/pdfjs-dist/standard_fonts',
  'node_modules/pdfjs-dist/wasm',
  'node_modules/sql.js/dist/sql-wasm-browser.wasm',
  'node_modules/tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'node_modules/tesseract.js/dist/worker.min.js',
];

for (const sourcePath of SOURCE_PATHS) {
  const targetPath = path.join(vendorDirectory, path.basename(sourcePath));
  cpSync(path.join(projectDirectory, sourcePath), targetPath, { recursive: true });
}
