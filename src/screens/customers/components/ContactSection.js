import Phone from 'lucide-react-native/icons/phone';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { Section } from '../../../components/Section';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { hues } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';

export function ContactSection({ customer }) {
  const openUrl = useOpenUrl();
  if (customer.phones.length + customer.handles.length === 0) {
    return null;
  }
  return (
    <Section title="Contact">
      <Card>
        {customer.phones.map((phone, index) => (
          <ListRow
            key={phone}
            aria-label={`Call ${customer.displayPhones[index]}`}
            icon={Phone}
            hue={hues.green}
            title={customer.displayPhones[index]}
            subtitle="Phone"
            hasChevron={false}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ))}
        {customer.handles.map(({ externalId, platform }) => (
          <ListRow
            key={`${platform}:${externalId}`}
            leading={<PlatformIcon platform={platform} />}
            title={`@${externalId}`}
            subtitle={PLATFORM_NAMES[platform]}
          />
        ))}
      </Card>
    </Section>
  );
}
