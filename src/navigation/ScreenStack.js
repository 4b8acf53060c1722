import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** `screens` maps each route name to `{ component, path?, options?, getId? }`. The first is the initial route. */
export function ScreenStack({ screens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { path, ...screenProps }]) => (
        <Stack.Screen key={name} name={name} {...screenProps} />
      ))}
    </Stack.Navigator>
  );
}
