import { faFacebookMessenger } from '@fortawesome/free-brands-svg-icons/faFacebookMessenger';
import { faInstagram } from '@fortawesome/free-brands-svg-icons/faInstagram';
import { faWhatsapp } from '@fortawesome/free-brands-svg-icons/faWhatsapp';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { platformColors } from '../theme/tokens';

const LOGOS = { whatsapp: faWhatsapp, instagram: faInstagram, messenger: faFacebookMessenger };

export function PlatformIcon({ platform, size = 36 }) {
  const { colors } = useTheme();
  const [width, height, , , path] = LOGOS[platform].icon;
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor: platformColors[platform], borderRadius: size / 2, height: size, width: size },
      ]}
    >
      <Svg width={size * 0.64} height={size * 0.64} viewBox={`0 0 ${width} ${height}`}>
        <Path d={path} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
