import { usePreventRemove } from '@react-navigation/native';
import type { Form } from '../ui/forms/useForm';
import { useGo } from './routes';

/** However the screen is left, by its button, a swipe or the browser, the form asks first. */
export function useAskToLeave({ leave }: Pick<Form<object>, 'leave'>): void {
  const go = useGo();
  usePreventRemove(true, ({ data }) => leave(() => go.dispatch(data.action)));
}
