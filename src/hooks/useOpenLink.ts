import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const { showSnackbar } = useFeedback();
  return (url) => {
    links.openUrl(url).catch(() => showSnackbar({ message: 'Couldn’t open your web browser' }));
  };
}
