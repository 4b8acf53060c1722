import { useController } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';

/** A SwitchRow bound to the react-hook-form field `name`. */
export function ControlledSwitchRow({ control, name, ...props }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />;
}
