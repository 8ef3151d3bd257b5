import { Text } from 'react-native';

export default function ActivitiesRoute() {
  return <Text role="heading">Activities</Text>;
}
