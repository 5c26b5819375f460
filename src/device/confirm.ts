import { Alert } from 'react-native';
import type { Question } from '../services/phone';

export function confirm(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const decline = (): void => resolve(false);
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: decline },
        {
          text: question.confirmLabel,
          style: question.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: decline },
    );
  });
}
