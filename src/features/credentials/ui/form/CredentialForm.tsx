import type { CredentialDraft } from '@/entities/credential/model';
import type { Template } from '@/entities/template/model';
import { Banner } from '@/shared/ui/Banner';
import { FormNote } from '@/shared/ui/fields/FormNote';

import { createCredentialSchema } from '../../lib/credentialSchema';
import type { CycleNeighbors } from '../../lib/cycleSchema';
import type { CredentialFormValues } from '../../lib/formValues';
import { TemplateNotes } from '../TemplateNotes';
import { BoardFields } from './BoardFields';
import { ControlledTextField } from './ControlledFields';
import { CycleFields } from './CycleFields';
import { FormScreen, type SaveProps } from './FormScreen';
import { MinimumFields } from './MinimumFields';
import { OptionalHoursFields } from './OptionalHoursFields';

interface CredentialFormProps extends SaveProps<Omit<CredentialDraft, 'templateId'>> {
  initialValues: CredentialFormValues;
  template: null | Template;
  cycleMonths: null | number;
  neighbors?: CycleNeighbors;
}

export function CredentialForm({
  cycleMonths,
  neighbors = {},
  template,
  ...screenProps
}: CredentialFormProps) {
  return (
    <FormScreen {...screenProps} schema={createCredentialSchema(neighbors)}>
      <ControlledTextField isWrapping name="name" label="Name" autoCapitalize="words" />
      {neighbors.previousCycle && (
        <FormNote text="The dates and hours below are those of the latest cycle." />
      )}
      <CycleFields cycleMonths={cycleMonths} isStartExpectedInPast={!neighbors.previousCycle} />
      <ControlledTextField
        name="licenseNumber"
        label="License number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {template && (
        <Banner message="This template is a starting point. Rules change, so verify them with your board." />
      )}
      <MinimumFields />
      <OptionalHoursFields />
      <BoardFields />
      {template && <TemplateNotes template={template} />}
    </FormScreen>
  );
}
