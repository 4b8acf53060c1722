import { memo } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';

export const CustomerRow = memo(function CustomerRow({ customer, onPress, ...props }) {
  return (
    <ListRow
      title={customer.name}
      subtitle={[...customer.displayPhones.slice(0, 1), ...customer.tags].join(' · ')}
      subtitleLineCount={1}
      leading={<Avatar name={customer.name} size={44} />}
      onPress={onPress && (() => onPress(customer))}
      {...props}
    />
  );
});
