import {
  AnnotationFlags,
  ParseSpeeds,
  PDFBool,
  PDFDocument,
  type PDFForm,
  PDFName,
  type PDFPage,
} from 'pdf-lib/cjs';

import { normalizePage } from './pageGeometry';

/** `ignoreEncryption` must stay unset: with it, pdf-lib copies encrypted pages as blank ones. */
export const LOAD_OPTIONS = {
  parseSpeed: ParseSpeeds.Fast,
  throwOnInvalidObject: true,
  updateMetadata: false,
};

/** pdf-lib draws each stored appearance as it is, even a stale, hidden or rotated one. */
function canFlattenForm(form: PDFForm): boolean {
  const hasStaleAppearances =
    form.acroForm.dict.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  const widgets = form.getFields().flatMap((field) => field.acroField.getWidgets());
  return widgets.every(
    (widget) =>
      !hasStaleAppearances &&
      !widget.hasFlag(AnnotationFlags.Hidden | AnnotationFlags.NoView) &&
      !widget.getAppearanceCharacteristics()?.getRotation(),
  );
}

async function flattenForm(source: PDFDocument): Promise<void> {
  const form = source.getForm();
  if (!canFlattenForm(form)) {
    throw new Error('form has a widget that cannot be flattened');
  }
  form.flatten();
  await source.flush();
  // `flatten` deletes the widgets but leaves references to them on the pages.
  for (const { node } of source.getPages()) {
    const annotations = node.Annots()?.asArray() ?? [];
    const liveAnnotations = annotations.filter((entry) => source.context.lookup(entry));
    node.set(PDFName.Annots, source.context.obj(liveAnnotations));
  }
}

/**
 * Returns normalized copies that belong to `target` but are not yet in its page tree. Rejects when
 * the copies would not look like the original.
 */
export async function copyPdfPages(target: PDFDocument, bytes: Uint8Array): Promise<PDFPage[]> {
  const source = await PDFDocument.load(bytes, LOAD_OPTIONS);
  if (source.catalog.has(PDFName.of('OCProperties'))) {
    throw new Error('catalog has OCProperties, without which hidden layers become visible');
  }
  if (source.catalog.getAcroForm()) {
    await flattenForm(source);
  }
  const pages = await target.copyPages(source, source.getPageIndices());
  pages.forEach(normalizePage);
  return pages;
}
