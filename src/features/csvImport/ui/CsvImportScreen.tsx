import { useState } from 'react';

import { getErrorMessage } from '@/shared/lib/errorMessage';
import { useServices } from '@/shared/services/ServicesContext';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';

import { pickCsvTable, type PickedTable } from '../lib/pickCsvTable';
import { ImportForm } from './ImportForm';

export function CsvImportScreen() {
  const services = useServices();
  const [pickedTable, setPickedTable] = useState<null | PickedTable>(null);
  const [pickCount, setPickCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<null | string>(null);

  async function chooseFile() {
    try {
      const table = await pickCsvTable(services);
      if (table !== null) {
        setPickedTable(table);
        setPickCount(pickCount + 1);
      }
    } catch (error) {
      setPickedTable(null);
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (pickedTable !== null) {
    // The key discards the columns and answers of the previous file.
    return <ImportForm key={pickCount} {...pickedTable} onChangeFile={chooseFile} />;
  }
  return (
    <StackScreen title="Import a spreadsheet">
      {errorMessage === null ? (
        <StateView
          illustration="export"
          title="Bring your CE log along"
          message="Save your spreadsheet as “CSV UTF-8”, with a title, hours and a date for each course. You’ll see a preview before anything is added."
          primaryAction={{ label: 'Choose a CSV file', icon: 'table', onPress: chooseFile }}
        />
      ) : (
        <StateView
          illustration="error"
          title="We can’t import this file"
          message={errorMessage}
          primaryAction={{ label: 'Choose another file', onPress: chooseFile }}
        />
      )}
    </StackScreen>
  );
}
