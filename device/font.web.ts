import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { FontDisplay, loadAsync } from 'expo-font';

const NAME = 'PublicSans-Regular';

// Text shows in the system font for the moment that this takes, or if it fails.
loadAsync(NAME, { uri: PublicSans_400Regular, display: FontDisplay.SWAP }).catch(() => undefined);

export const FONT_FAMILY = `${NAME}, system-ui, sans-serif`;
