import { useNavigation } from '@react-navigation/native';
import { useServices } from '../app/useServices';

/** Opens the file picker, and then the screen that reads what was picked. */
export function usePickActivityFiles(): () => Promise<void> {
  const { navigate } = useNavigation();
  const { pickFiles } = useServices();

  return async () => {
    const files = await pickFiles('many');
    if (files.length > 0) {
      navigate('ImportFiles', { files });
    }
  };
}
