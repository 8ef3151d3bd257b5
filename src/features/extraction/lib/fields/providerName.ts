import type { Span } from '../layout/page';
import { isHeading } from '../vocabulary/headings';
import { isLabel } from '../vocabulary/labels';
import { ACCREDITOR, GENERIC_ORGANIZATION_WORDS } from '../vocabulary/organizations';
import { US_STATE } from '../vocabulary/regions';
import { compileTerms, hasOnlyWords, takeUntil } from '../vocabulary/terms';

export type ProviderRole =
  'accredited' | 'agent' | 'certifier' | 'copyright' | 'labeled' | 'prose' | 'standalone';

export interface ProviderMention extends Span {
  name: string;
  role: ProviderRole;
}

/** "Education Department of" before the name of the organization that it belongs to. */
const DEPARTMENT_PREFIX =
  /^(?:\S+ ){1,4}(?:Department|Office|Division) (?:of|at) (?:the )?(?=\S+ \S+ )/;
const NOT_A_NAME = compileTerms`
  ^(?:this|these|it|we|i|you|your|our|each|all|credits?|provider|approved|has|is), (?:approved|accredited|authorized|registered)$, ^\S+[ -](?:approved|accredited),
  ^${US_STATE} (?:m?cle|c[mp]?e)$, ^${US_STATE}$, \w:$`;
/** A parenthesis, a provider number or an address that follows a name. */
const NAME_END =
  /,? (?:[(<]|[-–—] |#|(?:provider|sponsor|approval) (?:no|number|id|#))|, (?!Inc|LLC|LLP|Ltd|PLLC)|[;.]$/i;

/** Returns no mention when `name` is a label, a heading, an accreditor or only generic words. */
export function createMention(start: number, name: string, role: ProviderRole): ProviderMention[] {
  const isName =
    /[A-Za-z]{3}/.test(name) &&
    name.length <= 100 &&
    !NOT_A_NAME.test(name) &&
    !isLabel(name) &&
    !isHeading(name) &&
    !hasOnlyWords(name, GENERIC_ORGANIZATION_WORDS) &&
    (role === 'labeled' || !ACCREDITOR.test(name));
  const end = start + name.length;
  return isName ? [{ name: name.replace(DEPARTMENT_PREFIX, ''), role, start, end }] : [];
}

export const trimName = (text: string) => takeUntil(text, NAME_END);
