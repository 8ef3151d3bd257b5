import type { LabeledValue } from '../layout/labeledValues';
import { findLineAbove, findLineBelow } from '../layout/neighbors';
import type { Line, Page } from '../layout/page';
import { isHeading } from '../vocabulary/headings';
import { HOLDER_LABEL } from '../vocabulary/labels';
import { hasPersonMarker, hasPersonNameShape, isSignatory } from '../vocabulary/people';
import { compileTerms } from '../vocabulary/terms';

const PHRASE_BEFORE_HOLDER = compileTerms`
  (?:that|certifies|recognizes|congratulates|congratulations|(?:awarded|presented|issued|granted|given|provided|certificate|credit) to|(?:completed|earned) by|upon)\W*$`;
const PHRASE_AFTER_HOLDER = compileTerms`
  ^(?:has|have|who|is (?:hereby )?(?:awarded|recognized)|successfully|completed|attended|participated|took|earned|for (?:successful|complet|attend|participat)[a-z]*|in recognition)`;

const HOLDER_IN_SENTENCE =
  /\b(?:(?:certif|verif|confirm|know)[a-z]* that|(?:[Cc]ompleted|[Ee]arned) by|(?:[Aa]warded|[Pp]resented|[Ii]ssued) to) [A-Z]/;

const isName = (line?: Line): line is Line =>
  line !== undefined && !line.isLabel && hasPersonNameShape(line.text) && !isHeading(line.text);

/** Returns the line with the holder's name, which is often the largest and resembles a title. */
export function findHolderLine(page: Page, labeledValues: LabeledValue[]): Line | undefined {
  const labeledName = labeledValues.find(({ label }) => HOLDER_LABEL.test(label));
  const findNameBeside = (pattern: RegExp, findLine: typeof findLineAbove) =>
    page.lines
      .filter((line) => pattern.test(line.text))
      .map((line) => findLine(page, line))
      .find(isName);
  return (
    findNameBeside(PHRASE_BEFORE_HOLDER, findLineBelow) ??
    page.lines.find((line) => line.end === labeledName?.end) ??
    findNameBeside(PHRASE_AFTER_HOLDER, findLineAbove) ??
    page.lines.find((line) => HOLDER_IN_SENTENCE.test(line.text)) ??
    page.lines.find((line) => hasPersonMarker(line.text) && !isSignatory(line.text))
  );
}
