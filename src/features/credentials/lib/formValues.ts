import type { CategoryId } from '@/entities/category/model';
import type { CredentialDraft, CycleRules } from '@/entities/credential/model';
import type { Template } from '@/entities/template/model';
import { formatHoursNumber, formatOptionalHours } from '@/shared/lib/hours';

/** The empty string stands for a missing date or number. */
export interface CycleFormValues {
  cycleStart: string;
  cycleEnd: string;
  requiredHours: string;
  minimums: { category: CategoryId; hours: string }[];
  /** The 0-hour rows of `categoryMinimums`. */
  countedCategories: CategoryId[];
  annualMinimumHours: string;
  carriedInHours: string;
}

export interface CredentialFormValues extends CycleFormValues {
  name: string;
  licenseNumber: string;
  board: string;
  region: string;
  issueDate: string;
  verifyUrl: string;
}

export function createCycleFormValues(rules: CycleRules): CycleFormValues {
  return {
    cycleStart: rules.cycleStart,
    cycleEnd: rules.cycleEnd,
    requiredHours: formatHoursNumber(rules.requiredHours),
    minimums: rules.categoryMinimums
      .filter(({ hours }) => hours > 0)
      .map(({ category, hours }) => ({ category, hours: formatHoursNumber(hours) })),
    countedCategories: rules.categoryMinimums
      .filter(({ hours }) => hours === 0)
      .map(({ category }) => category),
    annualMinimumHours: formatOptionalHours(rules.annualMinimumHours),
    carriedInHours: formatOptionalHours(rules.carriedInHours),
  };
}

export function createCredentialFormValues(
  draft: Omit<CredentialDraft, 'templateId'>,
): CredentialFormValues {
  return {
    ...createCycleFormValues(draft),
    name: draft.name,
    licenseNumber: draft.licenseNumber ?? '',
    board: draft.board,
    region: draft.region ?? '',
    issueDate: draft.issueDate ?? '',
    verifyUrl: draft.verifyUrl ?? '',
  };
}

export const EMPTY_FORM_VALUES: CredentialFormValues = {
  cycleStart: '',
  cycleEnd: '',
  requiredHours: '',
  minimums: [],
  countedCategories: [],
  annualMinimumHours: '',
  carriedInHours: '',
  name: '',
  licenseNumber: '',
  board: '',
  region: '',
  issueDate: '',
  verifyUrl: '',
};

export function createTemplateFormValues(template: Template): CredentialFormValues {
  return createCredentialFormValues({
    ...template,
    cycleStart: '',
    cycleEnd: '',
    carriedInHours: null,
    licenseNumber: null,
    issueDate: null,
  });
}
