import { useServices } from '../app/useServices';

/** "Delete Lake Ridge?", with the verb on the button that goes ahead. */
export function useAskFirst(): (
  verb: string,
  object: string,
  message: string,
) => Promise<boolean> {
  const { confirm } = useServices();
  return (verb, object, message) =>
    confirm({
      title: `${verb} ${object}?`,
      message,
      confirmLabel: verb,
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
}
