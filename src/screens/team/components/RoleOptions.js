import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { OptionRow } from '../../../components/OptionSheet';
import { ROLE_NAMES } from '../../../utils/roles';

const ROLE_DESCRIPTIONS = {
  staff: 'Answers messages and books sessions',
  admin: 'Also manages channels, roster, forms and the team',
};

export function RoleOptions({ value, onChange }) {
  return (
    <Field label="Role">
      <Card>
        {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
          <OptionRow
            key={role}
            title={ROLE_NAMES[role]}
            subtitle={description}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Card>
    </Field>
  );
}
