import { HOLDER_LABEL, trimLabel } from '../vocabulary/labels';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';

const OMITTED_NAME = compileTerms`
  (?:(?:certif|verif|confirm)[a-z]* that|(?:awarded|presented|issued|granted) to)[\s:_]+(?:has|have|successfully|completed|attended|participated|for)`;
const NAME_PLACEHOLDER = /[[<{«][^\]>}»\n]{0,15}name[^\]>}»\n]{0,5}[\]>}»]|\bname here\b/i;

/** A form that was never filled in: the text that introduces the holder's name is followed by none. */
export function isHolderBlank({ holderLine, labeledValues, lines, text }: AnalyzedPage): boolean {
  const hasEmptyLabel =
    holderLine === undefined &&
    lines.some((line) => line.isLabel && HOLDER_LABEL.test(trimLabel(line.text))) &&
    !labeledValues.some(({ label }) => HOLDER_LABEL.test(label));
  return hasEmptyLabel || OMITTED_NAME.test(text) || NAME_PLACEHOLDER.test(text);
}
