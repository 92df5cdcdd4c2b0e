import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../network/index.js';
import { useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

function getInitials(name) {
  const words = name.match(/\p{L}+/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([letter]) => letter.toUpperCase())
    .join('');
}

function selectTint(tints, name) {
  const tintList = Object.values(tints);
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return tintList[checksum % tintList.length];
}

/**
 * A person's photo, or their initials when there is none or it fails to load. It is decorative:
 * the name is always written beside it.
 * @param {{uri?: string | null, name?: string | null, size?: number, round?: boolean,
 *   style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Avatar({ uri, name, size = 48, round = false, style }) {
  const { tints } = useTheme();
  const isOnline = useIsOnline();
  // A failure holds only for this `uri` and connection state; a change of either loads again.
  const attemptKey = `${isOnline}:${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const initials = getInitials(name ?? '');
  const { background, foreground } = initials ? selectTint(tints, name) : tints.slate;
  const frame = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.2) };

  function renderContent() {
    if (uri && attemptKey !== failedAttemptKey) {
      return (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          onLoad={() => setFailedAttemptKey(null)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (!initials) {
      return <Icon name="person" size={size * 0.5} color={foreground} />;
    }
    const font = { fontSize: size * 0.38, lineHeight: size * 0.5 };
    return (
      <Text variant="bodyStrong" color={foreground} allowFontScaling={false} style={font}>
        {initials}
      </Text>
    );
  }

  return (
    <View aria-hidden style={[styles.avatar, frame, { backgroundColor: background }, style]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
