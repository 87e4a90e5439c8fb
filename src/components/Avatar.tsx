import { Avatar as PaperAvatar } from 'react-native-paper';

import type { Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'violet', 'success', 'warning'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const initials = name
    .split(' ', 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { text, fill } =
    useTheme().tones[AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary'];
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initials}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: fill }}
      labelStyle={{ fontSize: size * 0.38, lineHeight: size, fontWeight: '700' }}
    />
  );
}
