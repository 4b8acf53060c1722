import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ScrollContent } from '../../../components/ScrollContent';
import { ControlledTextField } from '../../../components/TextField';
import { AttendeesField } from './AttendeesField';
import { PeriodFields } from './PeriodFields';
import { RepeatFields } from './RepeatFields';
import { ServicesField } from './ServicesField';
import { StaffField } from './StaffField';
import { isRepeatable } from './recurrence';

/** `session` is undefined for a new session. */
export function SessionFields({ form, services, session }) {
  const { control } = form;
  return (
    <ScrollContent>
      <ServicesField form={form} services={services} />
      <ControlledTextField control={control} name="title" label="Title" autoCapitalize="words" enterKeyHint="done" />
      <PeriodFields form={form} />
      <StaffField form={form} sessionId={session?.id} />
      <ControlledTextField
        control={control}
        name="location"
        label="Room or location"
        icon={MapPin}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('capacity')}
      />
      <ControlledTextField control={control} name="capacity" label="Capacity" icon={UsersRound} inputMode="numeric" />
      {(!session || isRepeatable(session)) && <RepeatFields control={control} session={session} />}
      <AttendeesField control={control} bookings={session?.bookings ?? []} />
      <ControlledTextField control={control} name="notes" label="Notes" hint="Only your team sees these." multiline />
    </ScrollContent>
  );
}
