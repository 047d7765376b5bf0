import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';

export function NewEstimateButton() {
  const navigation = useNavigation();
  return (
    <Button
      look="main"
      icon="add"
      title="New estimate"
      onPress={() => navigation.navigate('Estimate')}
    />
  );
}
