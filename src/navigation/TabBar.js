import { Platform, useWindowDimensions, View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, useTheme } from '../theme/ThemeProvider';

/** iOS gives the roles tablist and tab no trait. */
const ROLES = Platform.OS === 'ios' ? { bar: 'tabbar', tab: 'button' } : { bar: 'tablist', tab: 'tab' };

/** On a narrower screen, neighboring labels of the regular size would almost touch. */
const MIN_WIDTH_FOR_REGULAR_LABELS = 360;

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_REGULAR_LABELS;

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View accessibilityRole={ROLES.bar} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const { tabBarIcon: Icon, tabBarBadge: unreadCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={ROLES.tab}
            aria-label={unreadCount ? `${route.name}, ${unreadCount} unread` : route.name}
            aria-selected={isSelected}
            // The label does not scale; with large text, iOS enlarges it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon size={23} color={colors[color]} strokeWidth={isSelected ? 2.3 : 1.9} />
            <Text
              variant="caption"
              weight={600}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.label, isNarrow && styles.narrowLabel]}
            >
              {route.name}
            </Text>
            <CountBadge count={unreadCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    backgroundColor: colors.tabBar,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
  },
  tab: { alignItems: 'center', flex: 1, gap: 3, paddingBottom: spacing.xs, paddingTop: spacing.md },
  label: { fontSize: 11, letterSpacing: -0.2 },
  narrowLabel: { fontSize: 10 },
  badge: { left: '56%', position: 'absolute', top: 5 },
}));
