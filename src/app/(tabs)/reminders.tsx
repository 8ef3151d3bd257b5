import { Text } from 'react-native';

export default function RemindersRoute() {
  return <Text role="heading">Reminders</Text>;
}
