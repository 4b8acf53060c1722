import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { Platform, StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { hues } from '../../../theme/tokens';

function buildMapUrl({ latitude, longitude }) {
  const point = `${latitude},${longitude}`;
  return Platform.OS === 'ios' ? `maps:?ll=${point}&q=${point}` : `geo:${point}?q=${point}`;
}

function DetailRow({ icon, hue, title, subtitle, url, color, onLongPress }) {
  const openUrl = useOpenUrl();
  const Container = url ? Touchable : View;
  return (
    <Container {...(url && { role: 'link', onPress: () => openUrl(url), onLongPress })} style={styles.row}>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.text}>
        <Text weight={600} color={color}>
          {title}
        </Text>
        <Text variant="footnote" color={color}>
          {subtitle}
        </Text>
      </View>
    </Container>
  );
}

/** A shared location, which opens in the maps app, and contact cards, whose numbers open in the dialer. */
export function SharedDetails({ details: { location, contactCards }, ...rowProps }) {
  const contacts = (contactCards ?? []).flatMap(({ name, phones }) =>
    phones.length > 0 ? phones.map((phone) => ({ name, phone })) : { name },
  );
  return (
    <>
      {location && (
        <DetailRow
          icon={MapPin}
          hue={hues.coral}
          title={location.name || 'Location'}
          subtitle={location.address || 'Open in Maps'}
          url={buildMapUrl(location)}
          {...rowProps}
        />
      )}
      {contacts.map(({ name, phone }, index) => (
        <DetailRow
          key={index}
          icon={UserRound}
          hue={hues.violet}
          title={name}
          subtitle={phone ?? 'Contact card'}
          url={phone ? `tel:${phone.replace(/[^\d+]/g, '')}` : null}
          {...rowProps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 10, paddingLeft: 8, paddingRight: 12, paddingVertical: 8 },
  text: { flexShrink: 1 },
});
