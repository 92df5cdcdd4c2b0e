import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderScreenLayout } from './renderScreenLayout.js';

const Stack = createNativeStackNavigator();

/**
 * A native stack without headers, since each screen draws its own. It opens on the first screen.
 * @param {{screens: Record<string, import('react').ComponentType>}} props
 * @returns {import('react').ReactElement}
 */
export function ScreenStack({ screens }) {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
