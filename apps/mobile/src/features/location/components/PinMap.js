import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { ErrorBoundary, Icon } from '@podmoga/mobile/core/components/index.js';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const LOAD_TIMEOUT_MS = 8000;
const PIN_SIZE = 44;

/**
 * A map with a pin fixed over its centre. Other props go to the map adapter.
 * @param {object} props
 * @param {boolean} [props.hasPin]
 * @param {import('react').ReactNode} props.fallback Covers a map that crashed or has not loaded in time.
 * @param {import('react').ReactNode} [props.children] Controls over a working map.
 * @returns {import('react').ReactNode}
 */
export function PinMap({ hasPin = true, fallback, children, ...mapProps }) {
  const { MapView } = useAdapters();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.frame}>
      <ErrorBoundary renderFallback={() => fallback}>
        <MapView style={StyleSheet.absoluteFill} onLoad={() => setIsLoaded(true)} {...mapProps} />
        {hasPin && (
          <View style={styles.pinLayer}>
            <Icon name="location" size={PIN_SIZE} tone="primary" style={styles.pin} />
          </View>
        )}
        {isTimedOut && !isLoaded ? (
          <View style={StyleSheet.absoluteFill}>{fallback}</View>
        ) : (
          children
        )}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  pinLayer: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // Puts the tip of the pin on the centre.
  pin: { transform: [{ translateY: -PIN_SIZE / 2 }] },
});
