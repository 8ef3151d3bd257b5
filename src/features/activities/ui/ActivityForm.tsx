import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { selectUsedCategories } from '@/entities/activity/lib/usedCategories';
import type { ActivityDraft } from '@/entities/activity/model';
import { GENERAL_CATEGORY } from '@/entities/category/model';
import type { StagedFields } from '@/entities/staged/lib/fields';
import { reportSaveError } from '@/features/paywall/lib/openPaywall';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { type NavigateAway, SaveButton } from '@/shared/ui/SaveButton';
import type { StackHeaderProps } from '@/shared/ui/screens/StackHeader';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { useUnsavedChangesGuard } from '@/shared/ui/screens/useUnsavedChangesGuard';
import { TextButton } from '@/shared/ui/TextButton';
import { dismissToast, showToast } from '@/shared/ui/toast/toastStore';

import type { ValidatedActivity } from '../lib/activitySchema';
import {
  type ActivityFormValues,
  getStagedValues,
  type InitialActivityValues,
} from '../lib/formValues';
import { useActivityForm } from '../lib/useActivityForm';
import { useFieldReview } from '../lib/useFieldReview';
import { DuplicateNotice } from './form/DuplicateNotice';
import { LinkFields } from './form/LinkFields';
import { MainFields } from './form/MainFields';
import { OptionalFields } from './form/OptionalFields';
import { PinnedCertificate } from './form/PinnedCertificate';
import { SplitFields } from './form/SplitFields';

interface ActivityFormProps extends StackHeaderProps {
  /** Read once; change the component's `key` to start again. Overrides `stagedFields`. */
  initialValues?: InitialActivityValues;
  /** Supplies initial values, the warnings on doubtful fields and the highlighted regions. */
  stagedFields?: null | StagedFields;
  /** Shown above the fields and copied into the draft. */
  certificateId?: null | string;
  /** The stored activity that is being edited. */
  activityId?: string;
  /** Rendered before the fields. */
  notices?: ReactNode;
  /** Rendered after "Counts toward". */
  attachment?: ReactNode;
  hasUnsavedAttachment?: boolean;
  saveLabel?: string;
  /** Stores the draft. After a throw the form keeps it. */
  onSave: (draft: ActivityDraft) => NavigateAway | Promise<NavigateAway>;
  /** Replaces the back button with "Discard", which bypasses the unsaved-changes guard. */
  onDiscard?: () => void;
}

/** A picker cannot take focus, so its error can be outside the viewport when Save is pressed. */
function reportDateError({ completedOn }: FieldErrors<ActivityFormValues>): void {
  if (completedOn?.message) {
    showToast({ message: 'Check the completion date.' });
  }
}

/** The whole screen of New, Edit and Review. */
export function ActivityForm({
  activityId,
  attachment,
  certificateId = null,
  hasUnsavedAttachment = false,
  initialValues,
  notices,
  onDiscard,
  onSave,
  saveLabel = 'Save activity',
  stagedFields = null,
  ...headerProps
}: ActivityFormProps) {
  // Stays true after a save, so that the closing form does not react to the activity that it stored.
  const [isSaveStarted, setIsSaveStarted] = useState(false);
  const { control, handleSubmit, isDirty, linkOptions, values } = useActivityForm(
    { ...(stagedFields && getStagedValues(stagedFields)), ...initialValues },
    { activityId, isSaveStarted },
  );
  const review = useFieldReview(stagedFields);
  const { allowLeaving } = useUnsavedChangesGuard(isDirty || hasUnsavedAttachment);
  const { store } = useRuntime();
  const [usedCategories] = useState(() => selectUsedCategories(store.database));
  const categorySources = {
    usedCategories,
    suggestedCategories: [
      GENERAL_CATEGORY,
      ...linkOptions.flatMap(({ credential }) =>
        credential.categoryMinimums.map((row) => row.category),
      ),
    ],
  };

  const saveActivity = async (activity: ValidatedActivity) => {
    setIsSaveStarted(true);
    // An earlier deletion's Undo would exceed the free limit after this save.
    dismissToast();
    try {
      const navigateAway = await onSave({ ...activity, certificateId });
      allowLeaving();
      return navigateAway;
    } catch (error) {
      setIsSaveStarted(false);
      reportSaveError(error);
    }
  };
  const discardDraft = () => {
    allowLeaving();
    onDiscard?.();
  };

  return (
    <StackScreen
      {...headerProps}
      leading={
        onDiscard ? (
          <TextButton label="Discard" tone="danger" onPress={discardDraft} />
        ) : (
          headerProps.leading
        )
      }
      toolbar={
        certificateId && (
          <PinnedCertificate certificateId={certificateId} highlight={review.highlight} />
        )
      }
      footer={<SaveButton label={saveLabel} onSave={handleSubmit(saveActivity, reportDateError)} />}
    >
      {notices}
      {!isSaveStarted && (
        <DuplicateNotice
          title={values.title}
          completedOn={values.completedOn}
          activityId={activityId}
        />
      )}
      <View style={styles.fields}>
        <MainFields control={control} review={review} categorySources={categorySources} />
        <SplitFields
          control={control}
          mainCategory={values.category}
          categorySources={categorySources}
        />
      </View>
      <LinkFields control={control} options={linkOptions} hasDate={values.completedOn !== ''} />
      <View>
        {attachment}
        <OptionalFields control={control} values={values} linkOptions={linkOptions} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ fields: { gap: theme.spacing.sm } }));
