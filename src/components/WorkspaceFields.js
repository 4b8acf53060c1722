import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import { z } from 'zod';
import { limits } from '../redux/api/generated/limits';
import { countryOptions, findTimeZone, timeZoneOptions } from '../utils/regions';
import { createTextSchema } from '../utils/validation';
import { SelectField } from './SelectField';
import { ControlledTextField } from './TextField';

export const workspaceSchema = z.object({
  name: createTextSchema(limits.WorkspaceCreate.name, 'Enter the name of your business'),
  timeZone: z.string().min(1, 'Choose a time zone'),
  country: z.string().min(1, 'Choose a country'),
});

/** The name, time zone and country of a workspace. Choosing a time zone also selects its country. */
export function WorkspaceFields({ form: { control, setValue } }) {
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Business name"
        icon={Store}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        icon={Clock}
        options={timeZoneOptions}
        searchPlaceholder="Search city or country"
        hint="The whole team sees times in this zone."
        onSelect={(timeZone) =>
          setValue('country', findTimeZone(timeZone).countryCode, { shouldDirty: true, shouldValidate: true })
        }
      />
      <SelectField
        control={control}
        name="country"
        label="Country"
        icon={Globe}
        options={countryOptions}
        searchPlaceholder="Search countries"
        hint="Used for phone numbers typed without a country code."
      />
    </>
  );
}
