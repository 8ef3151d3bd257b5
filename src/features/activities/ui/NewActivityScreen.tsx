import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { selectCredentials } from '@/entities/credential/lib/queries';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useToday';
import { Banner } from '@/shared/ui/Banner';
import { Disclosure } from '@/shared/ui/Disclosure';
import { IconButton } from '@/shared/ui/IconButton';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

import { type Attachment, saveNewActivity } from '../lib/attachments';
import { parsePrefill, type PrefillParameters } from '../lib/parsePrefill';
import { ActivityForm } from './ActivityForm';
import { CertificatePicker } from './CertificatePicker';

export function NewActivityScreen() {
  const runtime = useRuntime();
  const today = useToday();
  const parameters = useLocalSearchParams<PrefillParameters>();
  const [prefill] = useState(() =>
    parsePrefill(parameters, today, selectCredentials(runtime.store.database)),
  );
  const [attachment, setAttachment] = useState<Attachment | null>(null);

  return (
    <ActivityForm
      title="New activity"
      leading="close"
      initialValues={prefill.values}
      notices={prefill.warning && <Banner tone="warning" message={prefill.warning} />}
      hasUnsavedAttachment={attachment !== null}
      attachment={
        attachment === null ? (
          <Disclosure title="Attach the certificate">
            <CertificatePicker onAttach={setAttachment} />
          </Disclosure>
        ) : (
          <View style={styles.attachment}>
            <ActionList>
              <ListRow
                icon="paperclip"
                title={attachment.fileName}
                titleLineCount={2}
                subtitle="Will be attached when you save"
                trailing={
                  <IconButton
                    icon="close"
                    iconSize={20}
                    tone="secondary"
                    accessibilityLabel="Remove the certificate"
                    onPress={() => setAttachment(null)}
                  />
                }
              />
            </ActionList>
          </View>
        )
      }
      onSave={async (draft) => {
        const id = await saveNewActivity(runtime, draft, attachment);
        return () => router.replace({ pathname: '/activities/[id]', params: { id } });
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ attachment: { paddingBottom: theme.spacing.sm } }));
